import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(({colors, radii, spacing}) => ({
  comparison: {gap: spacing.md},
  choice: {gap: spacing.xs},
  options: {flexDirection: 'row', gap: spacing.sm},
  option: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  optionHeader: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  optionLabel: {flex: 1},
}));
