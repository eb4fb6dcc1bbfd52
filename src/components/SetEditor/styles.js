import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(({colors, radii, spacing}) => ({
  columns: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},

  drawingCard: {padding: spacing.sm},
  // Out of the flow, so that the drawing never keeps its card from shrinking.
  drawing: {position: 'absolute', top: 0, left: 0},
  elementTarget: {position: 'absolute', top: 0, bottom: 0},

  chipRow: {flexDirection: 'row', gap: spacing.sm},
  chipScroller: {flexGrow: 0, flexShrink: 1},
  addButton: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
  },

  elementCard: {gap: spacing.md, padding: spacing.md},
  fieldRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  // On the narrowest phones the offset wraps, so that its label is not cut off.
  sizeField: {minWidth: 84},
  offsetField: {minWidth: 120},
  actionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
  },
  alignAction: {flex: 1, alignItems: 'center'},

  details: {gap: spacing.md},
  options: {flexGrow: 0, flexShrink: 1, marginHorizontal: -spacing.lg},
  summary: {gap: spacing.xs},
  summaryCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
}));
