import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getColor, getTint, radius, type Tone } from '../../theme';
import type { Action } from './action';
import Icon, { type IconComponent } from './Icon';
import { Row } from './layout';
import Text from './Text';
import TextButton from './TextButton';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
}

export default function Banner({ message, tone = 'warning', icon = TriangleAlert, action }: Props) {
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <Container $gap="sm" $justify="flex-end" $wrap $tone={tone}>
      <Icon icon={icon} size={16} color={tone} />
      <Message role="alert" variant="detail" weight="medium" color={tone}>
        {message}
      </Message>
      {action && <TextButton {...action} color={tone} />}
    </Container>
  );
}

const Container = styled(Row)<{ $tone: Tone }>`
  padding: 11px 14px;
  border-radius: ${radius.card}px;
  background-color: ${({ $tone }) => getColor(getTint($tone))};
`;

const Message = styled(Text)`
  flex: 1 0 50%;
`;
