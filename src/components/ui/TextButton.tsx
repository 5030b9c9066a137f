import { getHitSlop, textStyles, type ColorName, type TextVariant } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: TextVariant;
  isDisabled?: boolean;
}

export default function TextButton({
  label,
  onPress,
  color = 'primary',
  variant = 'detail',
  isDisabled,
}: Props) {
  return (
    <Touchable
      disabled={isDisabled}
      hitSlop={getHitSlop(textStyles[variant].lineHeight)}
      onPress={() => onPress()}
    >
      <Text variant={variant} weight="semibold" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}
