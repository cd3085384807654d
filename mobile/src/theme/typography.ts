export const FONTS = {
  text: 'Fraunces_400Regular',
  strong: 'Fraunces_600SemiBold',
  figure: 'IBMPlexMono_400Regular',
} as const;

/** Each size of type with the height of its line, in points. */
export const LINE_HEIGHTS = { 12: 16, 14: 20, 16: 23, 18: 26, 20: 26, 24: 30, 30: 36 } as const;

export const inRem = (points: number): string => `${points / 16}rem`;
