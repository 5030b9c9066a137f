import styled from 'styled-components/native';
import { getColor, getHitSlop, radius } from '../../theme';
import Icon, { type IconComponent } from './Icon';
import Touchable from './Touchable';

const SIZES = { card: 40, fill: 32, plain: 32 };

type IconButtonVariant = keyof typeof SIZES;

interface Props {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

export default function IconButton({ icon, label, onPress, variant = 'card', isDisabled }: Props) {
  return (
    <Circle
      aria-label={label}
      disabled={isDisabled}
      hitSlop={getHitSlop(SIZES[variant])}
      onPress={() => onPress()}
      $variant={variant}
    >
      {variant === 'card' ? (
        <Icon icon={icon} />
      ) : (
        <Icon icon={icon} size={18} color="labelSecondary" />
      )}
    </Circle>
  );
}

const Circle = styled(Touchable)<{ $variant: IconButtonVariant }>`
  align-items: center;
  justify-content: center;
  width: ${({ $variant }) => SIZES[$variant]}px;
  height: ${({ $variant }) => SIZES[$variant]}px;
  border-radius: ${radius.full}px;
  background-color: ${({ $variant }) => ($variant === 'plain' ? 'transparent' : getColor($variant))};
`;
