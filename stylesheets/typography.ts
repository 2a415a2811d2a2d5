import {StyleSheet, type TextStyle} from 'react-native';

/** Each weight is its own family, named after its file in assets/fonts. */
export const FONTS = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    fontVariant: ['tabular-nums'],
    minWidth: 0,
  };
}

export const textStyles = StyleSheet.create({
  keyFigure: createTextStyle(FONTS.bold, 40, 48),
  title: createTextStyle(FONTS.bold, 24, 30),
  header: createTextStyle(FONTS.bold, 19, 24),
  rowTitle: createTextStyle(FONTS.bold, 17, 22),
  fieldValue: createTextStyle(FONTS.semiBold, 17, 22),
  body: createTextStyle(FONTS.regular, 16, 22),
  bodyMedium: createTextStyle(FONTS.semiBold, 16, 22),
  bodyStrong: createTextStyle(FONTS.bold, 16, 22),
  detail: createTextStyle(FONTS.regular, 14, 19),
  detailStrong: createTextStyle(FONTS.bold, 14, 19),
  caption: createTextStyle(FONTS.regular, 13, 17),
  captionStrong: createTextStyle(FONTS.semiBold, 13, 17),
  /** Only for tab labels and date tiles. */
  small: createTextStyle(FONTS.semiBold, 12, 16),
});

export type TextVariant = keyof typeof textStyles;
