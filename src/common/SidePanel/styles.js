import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(({colors, sizes, spacing}) => ({
  panel: {
    width: '40%',
    maxWidth: sizes.sidePanelWidth,
    backgroundColor: colors.surface,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  content: {gap: spacing.md, padding: spacing.lg},
  footer: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
}));
