import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    toast: {
      width: '92%',
      maxWidth: sizes.sheetMaxWidth,
      minHeight: sizes.mainAction,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.surfaceInverse,
      borderRadius: radii.card,
      boxShadow: `0 4px 16px ${colors.shadow}`,
    },
    message: {flex: 1, paddingVertical: spacing.md},
    action: {maxWidth: '45%', marginRight: -spacing.sm},
  }),
);
