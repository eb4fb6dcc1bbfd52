import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(({colors, sizes, spacing}) => ({
  bar: {
    alignItems: 'center',
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
}));
