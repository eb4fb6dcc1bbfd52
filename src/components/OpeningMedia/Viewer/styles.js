import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    header: {gap: spacing.sm},
    footer: {alignItems: 'center', backgroundColor: colors.scrim},
    titleRow: {
      backgroundColor: colors.scrim,
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.xs,
    },
    // The margin balances the Close button, which keeps the title centred.
    title: {flex: 1, marginRight: sizes.touchTarget, textAlign: 'center'},
    caption: {
      maxWidth: sizes.sheetMaxWidth,
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
      paddingHorizontal: spacing.lg,
      textAlign: 'center',
    },
    actions: {
      width: '100%',
      maxWidth: sizes.sheetMaxWidth,
      flexDirection: 'row',
      padding: spacing.xs,
    },
    action: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.sm,
    },
    actionLabel: {textAlign: 'center'},
    panelMargin: {
      width: '100%',
      maxWidth: sizes.sheetMaxWidth,
      alignSelf: 'center',
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.md,
    },
    panel: {
      gap: spacing.md,
      padding: spacing.lg,
      backgroundColor: colors.surface,
      borderRadius: radii.sheet,
    },
    panelButtons: {flexDirection: 'row', gap: spacing.sm},
    panelButton: {flex: 1},
  }),
);
