import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { Tone } from '../../theme';
import { Button, Card, Column, IconTile, Text, type Action, type IconComponent } from '../ui';

interface Props {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  action?: Action;
}

export default function SearchNotice({ icon, tone, title, message, action }: Props) {
  const isShort = useIsShortWindow();
  useAnnouncement(title);

  return (
    <Card $color="inset" $gap="md" $align="center">
      {!isShort && <IconTile icon={icon} tone={tone} size={44} isRound />}
      <Column accessible role="alert" $gap="xs">
        <Text variant="cardTitle" align="center">
          {title}
        </Text>
        <Text variant="detail" color="labelSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} variant="inverse" />}
    </Card>
  );
}
