// A family per weight: each name is both the Android file name and the iOS
// PostScript name, so styles never set `fontWeight`.
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

function createTextStyle(fontFamily, fontSize, lineHeight) {
  return {fontFamily, fontSize, lineHeight};
}

export const typography = {
  title: createTextStyle(fonts.bold, 28, 38),
  subtitle: createTextStyle(fonts.semiBold, 20, 28),
  size: createTextStyle(fonts.semiBold, 22, 30),
  reading: createTextStyle(fonts.semiBold, 20, 28),
  heading: createTextStyle(fonts.semiBold, 16, 23),
  body: createTextStyle(fonts.regular, 15, 22),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 22),
  control: createTextStyle(fonts.medium, 14, 20),
  label: createTextStyle(fonts.semiBold, 13, 19),
  caption: createTextStyle(fonts.regular, 13, 19),
  footnote: createTextStyle(fonts.regular, 12, 17),
};
