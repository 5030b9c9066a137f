import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { fonts, textStyles, type ColorName, type FontWeight, type TextVariant } from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives digits equal widths, for times and counters. */
  isTabular?: boolean;
}

export default function Text({
  variant = 'body',
  weight = textStyles[variant].weight,
  color = 'label',
  align,
  isTabular,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  const { size, lineHeight, letterSpacing, maxScale } = textStyles[variant];
  const variantStyle: TextStyle = {
    color: colors[color],
    fontFamily: fonts[weight],
    fontSize: size,
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    letterSpacing,
    lineHeight,
    textAlign: align,
  };

  return (
    <NativeText maxFontSizeMultiplier={maxScale} style={[variantStyle, style]} {...textProps} />
  );
}
