import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { getColor, getHitSlop, radius, spacing, type ColorName } from '../../theme';
import Icon, { type IconComponent } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  neutral: { background: 'fill', foreground: 'label' },
  card: { background: 'card', foreground: 'label' },
  inverse: { background: 'label', foreground: 'card' },
  destructive: { background: 'errorTint', foreground: 'error' },
} as const;

const SIZES = {
  small: { height: 32, padding: 14, iconSize: 15, textVariant: 'detail' },
  medium: { height: 40, padding: 18, iconSize: 17, textVariant: 'body' },
  large: { height: 52, padding: 24, iconSize: 20, textVariant: 'cardTitle' },
} as const;

type ButtonSize = keyof typeof SIZES;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: ButtonSize;
  icon?: IconComponent;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the free width of a `Row` with its siblings. */
  fillsRow?: boolean;
  accessibilityLabel?: string;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isBusy = false,
  isDisabled = false,
  fillsRow = false,
  accessibilityLabel = label,
}: Props) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const { height, iconSize, textVariant } = SIZES[size];

  return (
    <Pill
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={getHitSlop(height)}
      onPress={() => onPress()}
      $background={background}
      $size={size}
      $fillsRow={fillsRow}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} size={iconSize} color={foreground} />}
      <Label variant={textVariant} weight="semibold" color={foreground} align="center">
        {label}
      </Label>
    </Pill>
  );
}

const Pill = styled(Touchable)<{ $background: ColorName; $size: ButtonSize; $fillsRow: boolean }>`
  flex-direction: row;
  flex-grow: ${({ $fillsRow }) => ($fillsRow ? 1 : 0)};
  align-items: center;
  justify-content: center;
  gap: ${({ $size }) => ($size === 'large' ? 10 : 6)}px;
  max-width: 100%;
  min-height: ${({ $size }) => SIZES[$size].height}px;
  padding: ${spacing.xs}px
    ${({ $size, $fillsRow }) => ($fillsRow ? spacing.md : SIZES[$size].padding)}px;
  border-radius: ${radius.full}px;
  background-color: ${({ $background }) => getColor($background)};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;
