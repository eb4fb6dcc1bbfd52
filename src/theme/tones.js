/** A tone is the colour pair `<tone>Text` on `<tone>Tint`. */
export const TONES = [
  'accent',
  'success',
  'warning',
  'error',
  'info',
  'neutral',
];

export const STATUS_TONES = {
  draft: 'info',
  active: 'success',
  closed: 'neutral',
};
