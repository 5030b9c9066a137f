import styled from 'styled-components/native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { MIN_TARGET_SIZE } from '../../theme';
import { Icon, Text, Touchable, type IconComponent } from '../ui';

interface Props {
  icon: IconComponent;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export default function EditorAction({ icon, label, isDisabled, onPress }: Props) {
  const isNarrow = useIsNarrowWindow();

  return (
    <Target aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <Icon icon={icon} size={isNarrow ? 20 : 18} color="labelSecondary" />
      {!isNarrow && (
        <Text variant="caption" weight="medium" color="labelSecondary" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </Target>
  );
}

const Target = styled(Touchable)`
  align-items: center;
  justify-content: center;
  gap: 2px;
  min-width: ${MIN_TARGET_SIZE}px;
  min-height: ${MIN_TARGET_SIZE}px;
`;
