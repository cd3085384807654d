export const FONTS = {
  text: 'Fraunces_400Regular',
  strong: 'Fraunces_600SemiBold',
  figure: 'IBMPlexMono_400Regular',
} as const;
