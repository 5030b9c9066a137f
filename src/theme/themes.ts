import type { DefaultTheme } from 'styled-components/native';
import { darkColors, lightColors, type ColorName, type Colors } from './colors';

declare module 'styled-components/native' {
  export interface DefaultTheme {
    isDark: boolean;
    colors: Colors;
  }
}

export const lightTheme: DefaultTheme = { isDark: false, colors: lightColors };
export const darkTheme: DefaultTheme = { isDark: true, colors: darkColors };

/** An interpolation for styled templates: `background-color: ${getColor('card')}`. */
export function getColor(name: ColorName) {
  return ({ theme }: { theme: DefaultTheme }): string => theme.colors[name];
}
