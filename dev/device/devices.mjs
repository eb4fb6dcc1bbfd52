/** Screen sizes and safe-area insets in points. */
export const DEVICES = {
  small: {
    label: 'Small',
    width: 320,
    height: 568,
    cornerRadius: 6,
    insets: {top: 20, bottom: 0},
  },
  phone: {
    label: 'Phone',
    width: 390,
    height: 844,
    cornerRadius: 44,
    insets: {top: 47, bottom: 34},
  },
  tablet: {
    label: 'Tablet',
    width: 820,
    height: 1180,
    cornerRadius: 18,
    insets: {top: 24, bottom: 20},
  },
  landscape: {
    label: 'Landscape',
    width: 1180,
    height: 820,
    cornerRadius: 18,
    insets: {top: 24, bottom: 20},
  },
};
