import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();

  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        background: colors.background,
        border: colors.separator,
        card: colors.card,
        notification: colors.error,
        primary: colors.primary,
        text: colors.label,
      },
    }),
    [colors, isDark],
  );
}
