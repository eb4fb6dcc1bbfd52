import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: sizes.sheetMaxWidth,
      backgroundColor: colors.surface,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
    },
    header: {
      // Keeps the Close button off the content when there is no title.
      minHeight: sizes.touchTarget,
      paddingTop: spacing.xl,
      paddingBottom: spacing.xs,
      paddingLeft: spacing.lg,
      paddingRight: sizes.touchTarget + spacing.sm,
    },
    handle: {
      position: 'absolute',
      top: spacing.sm,
      left: '50%',
      width: 40,
      height: 5,
      marginLeft: -20,
      backgroundColor: colors.border,
      borderRadius: radii.pill,
    },
    close: {position: 'absolute', top: spacing.lg, right: spacing.xs},
    closeWithoutTitle: {top: spacing.xs},
    body: {flexGrow: 0, flexShrink: 1},
    content: {
      gap: spacing.md,
      paddingTop: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    footer: {
      gap: spacing.sm,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
    },
  }),
);
