// A tone is the colour pair `<tone>Text` on `<tone>Tint`.
export const STATUS_TONES = {
  draft: 'info',
  active: 'success',
  closed: 'neutral',
};
