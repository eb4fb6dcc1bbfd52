import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(({colors, radii, spacing}) => ({
  card: {
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  // The inset shadow thickens the border without moving the content.
  selected: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
}));
