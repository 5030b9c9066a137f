export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export type FontWeight = keyof typeof fonts;

interface TextStyle {
  size: number;
  lineHeight: number;
  letterSpacing: number;
  weight: FontWeight;
  /** Large styles grow less with the system text size, as the platforms' own do. */
  maxScale: number;
}

export const textStyles = {
  display: { size: 40, lineHeight: 44, letterSpacing: -1.2, weight: 'bold', maxScale: 1.2 },
  title: { size: 28, lineHeight: 34, letterSpacing: -0.84, weight: 'bold', maxScale: 1.4 },
  heading: { size: 20, lineHeight: 26, letterSpacing: -0.5, weight: 'bold', maxScale: 1.7 },
  cardTitle: { size: 17, lineHeight: 22, letterSpacing: -0.3, weight: 'semibold', maxScale: 2 },
  body: { size: 15, lineHeight: 20, letterSpacing: -0.15, weight: 'regular', maxScale: 2 },
  detail: { size: 13, lineHeight: 18, letterSpacing: -0.13, weight: 'regular', maxScale: 2 },
  caption: { size: 11, lineHeight: 14, letterSpacing: 0, weight: 'semibold', maxScale: 2 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
