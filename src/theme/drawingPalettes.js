import {lightColors} from './colors';

// Darker lines and labels, which a black and white printer does not dither away.
export const PRINT_PALETTE = {
  ...lightColors,
  dimension: '#39434E',
  accentText: '#9E2A0C',
};
