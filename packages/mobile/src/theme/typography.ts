// Font families and the type scale. A weight is a separate family: never set `fontWeight`.

export const fontFamilies = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semibold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
} as const;

export type FontWeightName = keyof typeof fontFamilies;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 45 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 31 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 25 },
  label: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 23 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 23 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 20 },
  micro: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typography;

/** Upper bound of the system font scale that layouts follow. */
export const MAX_FONT_SCALE = 1.6;
