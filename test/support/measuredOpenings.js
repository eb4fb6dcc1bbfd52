/** No warning, and a frame of 1168 × 1447 in a replacement project. */
export const SQUARE_OPENING = {
  wTop: 1200,
  wMid: 1198,
  wBottom: 1202,
  hLeft: 1500,
  hCentre: 1500,
  hRight: 1497,
  diag1: 1918,
  diag2: 1920,
};

/** One warning: "Out of square". */
export const SKEWED_OPENING = {...SQUARE_OPENING, diag1: 1900, diag2: 1910};
