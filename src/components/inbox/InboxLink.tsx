import styled from 'styled-components/native';
import { getHitSlop, spacing, textStyles, type ColorName } from '../../theme';
import { Icon, Text, Touchable, type IconComponent } from '../ui';

interface Props {
  icon: IconComponent;
  label: string;
  color: ColorName;
  onPress: () => void;
}

export default function InboxLink({ icon, label, color, onPress }: Props) {
  return (
    <Target hitSlop={getHitSlop(textStyles.detail.lineHeight)} onPress={() => onPress()}>
      <Icon icon={icon} size={15} color={color} />
      <Label variant="detail" weight="semibold" color={color}>
        {label}
      </Label>
    </Target>
  );
}

const Target = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  padding: 0 ${spacing.xs}px;
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;
