export const CLEARANCE_RULES = ['gapSide', 'gapTop', 'gapBottom'];
export const THRESHOLD_RULES = ['tolDiff', 'tolDiag'];
