/**
 * One family per weight. Never add `fontWeight`: Android then falls back to
 * the system font.
 */
export const fontFamilies = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const {regular, semiBold, bold} = fontFamilies;

function createFont(fontFamily, fontSize, lineHeight, letterSpacing) {
  return {fontFamily, fontSize, lineHeight, letterSpacing};
}

export const typeScale = {
  displayLarge: createFont(bold, 36, 40, -1.1),
  displayMedium: createFont(bold, 28, 34, -0.6),
  headlineSmall: createFont(bold, 20, 26, -0.4),
  titleLarge: createFont(semiBold, 17, 22, -0.2),
  titleMedium: createFont(semiBold, 16, 22, -0.2),
  titleSmall: createFont(semiBold, 15, 20, -0.2),
  titleNumeric: {
    ...createFont(semiBold, 16, 22, -0.3),
    fontVariant: ['tabular-nums'],
  },
  bodyLarge: createFont(regular, 16, 22, -0.15),
  bodyMedium: createFont(regular, 14, 20, -0.1),
  bodySmall: createFont(regular, 12, 16, 0),
  labelLarge: createFont(semiBold, 14, 20, -0.1),
  labelMedium: createFont(semiBold, 12, 16, 0),
};
