import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(({spacing}) => ({
  fill: {flex: 1},
  summaryCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
}));
