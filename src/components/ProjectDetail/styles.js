import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    columns: {flex: 1, flexDirection: 'row'},
    growing: {flex: 1, minWidth: 0},
    listContent: {
      width: '100%',
      maxWidth: sizes.contentMaxWidth,
      alignSelf: 'center',
    },

    intro: {gap: spacing.sm, paddingHorizontal: spacing.lg},
    shareState: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      marginTop: spacing.xxs,
    },
    listTitle: {
      minHeight: sizes.touchTarget,
      alignContent: 'center',
      marginTop: -spacing.xs,
    },
    noOpenings: {flexGrow: 0, paddingTop: spacing.md},

    row: {
      flexDirection: 'row',
      marginHorizontal: spacing.lg,
      marginBottom: spacing.sm,
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
    },
    draggedRow: {
      borderColor: colors.accent,
      boxShadow: `0 6px 16px ${colors.shadow}`,
    },
    rowButton: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.md,
      paddingVertical: 10,
    },
    readOnlyRowButton: {paddingRight: spacing.md},
    rowControls: {
      width: sizes.touchTarget,
      minHeight: 2 * sizes.touchTarget,
      justifyContent: 'space-between',
    },
    dragHandle: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    labelLine: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.sm,
    },
    sizeLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
    },
    marks: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.xs,
      marginTop: spacing.xs,
    },

    listFooter: {padding: spacing.lg},
    summary: {gap: spacing.md},
    summarySection: {gap: spacing.xs},

    secondaryAction: {paddingHorizontal: spacing.md},
    mainAction: {flex: 1, paddingHorizontal: spacing.sm},
  }),
);
