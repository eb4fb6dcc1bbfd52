import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.lg,
      pointerEvents: 'box-none',
    },
    dialog: {
      flexShrink: 1,
      width: '100%',
      maxWidth: sizes.dialogMaxWidth,
      gap: spacing.xl,
      padding: spacing.xl,
      backgroundColor: colors.surface,
      borderRadius: radii.sheet,
    },
    body: {flexGrow: 0},
    texts: {gap: spacing.sm},
    // Buttons that do not fit side by side stack, with the confirming one on top.
    actions: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm},
    action: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
  }),
);
