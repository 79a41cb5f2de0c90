/** One family per weight: Android ignores a loaded font when `fontWeight` asks for another. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeightName = keyof typeof FONT_FAMILIES;

export const MAX_FONT_SCALE = 1.4;

function defineVariant(
  weight: FontWeightName,
  fontSize: number,
  lineHeight: number,
  letterSpacing: number,
): { fontFamily: string; fontSize: number; lineHeight: number; letterSpacing: number } {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, letterSpacing };
}

export const TEXT_VARIANTS = {
  display: defineVariant('bold', 34, 42, -0.9),
  title: defineVariant('bold', 26, 32, -0.6),
  subtitle: defineVariant('bold', 20, 26, -0.4),
  header: defineVariant('semibold', 17, 22, -0.25),
  body: defineVariant('regular', 16, 22, -0.15),
  bodyStrong: defineVariant('semibold', 16, 22, -0.2),
  callout: defineVariant('regular', 15, 21, -0.1),
  label: defineVariant('semibold', 14, 19, -0.1),
  caption: defineVariant('regular', 13, 18, 0),
  captionStrong: defineVariant('semibold', 13, 18, 0),
  micro: defineVariant('semibold', 11, 14, 0),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
