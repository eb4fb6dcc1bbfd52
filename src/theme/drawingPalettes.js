// A photo looks the same in both themes, and so do the lines over it.
const PHOTO_COLORS = {
  photoLight: '#FFFFFF',
  photoDark: '#021526',
  photoSelection: '#D23A16',
};

export const LIGHT_DRAWING_PALETTE = {
  ...PHOTO_COLORS,
  ink: '#021526',
  muted: '#5B6672',
  surface: '#FFFFFF',
  glass: '#E3F0FD',
  accent: '#F2522E',
  accentText: '#C4340F',
  accentTint: '#FFEDE8',
  warning: '#C77700',
};

export const DARK_DRAWING_PALETTE = {
  ...PHOTO_COLORS,
  ink: '#F2F6FA',
  muted: '#9FB0C0',
  surface: '#10263A',
  glass: '#183A5E',
  accent: '#F2522E',
  accentText: '#FF8A6B',
  accentTint: '#3B1C16',
  warning: '#FFC46B',
};

// Darker lines and labels, which a black and white printer does not dither away.
export const PRINT_PALETTE = {
  ...LIGHT_DRAWING_PALETTE,
  muted: '#39434E',
  accentText: '#9E2A0C',
};
