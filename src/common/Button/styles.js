import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing, typography}) => {
    const textOnly = {
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      gap: spacing.xs,
    };
    return {
      button: {
        minHeight: sizes.mainAction,
        minWidth: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        borderRadius: radii.card,
      },
      compact: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.md},
      primary: {backgroundColor: colors.accentFill},
      secondary: {
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.border,
      },
      destructive: {backgroundColor: colors.errorFill},
      text: textOnly,
      destructiveText: textOnly,
      label: {flexShrink: 1, textAlign: 'center'},
      compactLabel: {fontSize: typography.control.fontSize},
    };
  },
);
