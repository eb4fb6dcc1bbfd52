import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(({colors, radii, spacing}) => ({
  fill: {flex: 1},
  columns: {flex: 1, flexDirection: 'row'},
  content: {maxWidth: '100%', paddingTop: 0},
  section: {gap: spacing.md},
  // Side by side on a wide tablet.
  media: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    columnGap: spacing.xl,
  },
  mediaColumn: {flexGrow: 1, flexShrink: 1, flexBasis: 320, minWidth: 0},
  group: {gap: spacing.xs},
  fieldRow: {flexDirection: 'row', gap: spacing.sm},
  labelField: {flex: 2},
  roomField: {flex: 3},

  measuring: {gap: spacing.sm},
  wideMeasuring: {flexDirection: 'row', gap: spacing.lg},
  grid: {gap: spacing.sm},
  clusters: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  wideGrid: {flex: 1, justifyContent: 'space-between'},

  guideCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  wideGuideCard: {
    width: 220,
    flexDirection: 'column',
    gap: 0,
    paddingTop: spacing.md,
  },
  guideTexts: {flexGrow: 1, flexShrink: 1, minWidth: 0, alignSelf: 'stretch'},
  laserLabel: {flex: 1, minWidth: 0},
  // Room for two lines, so that the grid stays still when the field changes.
  guideCaption: {flexGrow: 1, minHeight: 64, paddingTop: spacing.xs},
  laserToggle: {borderTopWidth: 1, borderTopColor: colors.border},

  resultActions: {marginHorizontal: spacing.lg},
  resultDetails: {gap: spacing.sm},
}));
