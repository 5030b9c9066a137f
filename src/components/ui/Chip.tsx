import styled from 'styled-components/native';
import { getColor, getTint, radius, spacing, type Tone } from '../../theme';
import Icon, { type IconComponent } from './Icon';
import { Row } from './layout';
import Text from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export default function Chip({ label, tone = 'neutral', icon }: Props) {
  return (
    <Container $gap="xs" $tone={tone}>
      {icon && <Icon icon={icon} size={12} color={tone} strokeWidth={2.4} />}
      <Text variant="caption" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Row)<{ $tone: Tone }>`
  min-height: 22px;
  padding: 2px ${spacing.sm}px;
  border-radius: ${radius.full}px;
  background-color: ${({ $tone }) => getColor(getTint($tone))};
`;
