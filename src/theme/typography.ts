export const fontFamilies = {
  display: 'Fredoka_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.display, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.display, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: fontFamilies.display, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof typography;
export type TextWeight = 'regular' | 'medium' | 'semibold';
