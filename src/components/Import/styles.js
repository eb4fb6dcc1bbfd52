import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(({spacing}) => ({
  list: {flexGrow: 0, flexShrink: 1},
  listContent: {gap: spacing.sm},
  texts: {flex: 1},
  progress: {flex: 1, gap: spacing.xs},
  progressRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  bulkActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  conflict: {gap: spacing.sm, padding: spacing.md},
  result: {flexDirection: 'row', gap: spacing.md, padding: spacing.md},
  hint: {marginTop: spacing.sm},
}));
