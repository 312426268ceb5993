export const fonts = {
  serif: { fontFamily: 'YoungSerif' },
  regular: { fontFamily: 'SourceSans' },
  strong: { fontFamily: 'SourceSansSemiBold' },
} as const;
