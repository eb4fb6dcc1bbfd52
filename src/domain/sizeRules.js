// "Size rules" are the clearances and the warning thresholds together.
export const SIZE_RULE_FIELDS = [
  'gapSide',
  'gapTop',
  'gapBottom',
  'tolDiff',
  'tolDiag',
];

export const DEFAULT_SIZE_SETTINGS = {
  gapSideNew: 10,
  gapTopNew: 15,
  gapBottomNew: 30,
  gapSideRepl: 15,
  gapTopRepl: 20,
  gapBottomRepl: 30,
  tolDiff: 5,
  tolDiag: 5,
};

/** Returns the size rules that `settings` gives a project in `context`. */
export function getSizeRules(settings, context) {
  const isNew = context === 'new';
  return {
    gapSide: isNew ? settings.gapSideNew : settings.gapSideRepl,
    gapTop: isNew ? settings.gapTopNew : settings.gapTopRepl,
    gapBottom: isNew ? settings.gapBottomNew : settings.gapBottomRepl,
    tolDiff: settings.tolDiff,
    tolDiag: settings.tolDiag,
  };
}

export function hasSameSizeRules(first, second) {
  return SIZE_RULE_FIELDS.every(field => first[field] === second[field]);
}
