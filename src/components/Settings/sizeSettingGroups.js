/** The rows of the form. Each maps a field of Settings to the size rule that it holds. */
export const SIZE_SETTING_GROUPS = {
  new: {gapSideNew: 'gapSide', gapTopNew: 'gapTop', gapBottomNew: 'gapBottom'},
  replacement: {
    gapSideRepl: 'gapSide',
    gapTopRepl: 'gapTop',
    gapBottomRepl: 'gapBottom',
  },
  thresholds: {tolDiff: 'tolDiff', tolDiag: 'tolDiag'},
};

export const SIZE_SETTING_FIELDS = Object.values(SIZE_SETTING_GROUPS).flatMap(
  Object.keys,
);

export function hasSameSizeSettings(first, second) {
  return SIZE_SETTING_FIELDS.every(field => first[field] === second[field]);
}
