import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { fonts, textStyles } from '../../theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` without an outline, for editors and custom fields. */
export default function Input({ style, ...inputProps }: InputProps) {
  const { colors } = useTheme();

  return (
    <TextInput
      cursorColor={colors.primary}
      maxFontSizeMultiplier={textStyles.body.maxScale}
      placeholderTextColor={colors.labelTertiary}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      style={[styles.input, { color: colors.label }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.size,
    letterSpacing: textStyles.body.letterSpacing,
  },
});
