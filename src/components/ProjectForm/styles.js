import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(({spacing}) => ({
  field: {gap: spacing.xs},
  contextCards: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  // A card keeps its title's width, so large text stacks the cards.
  contextCard: {flexGrow: 1, minWidth: '48%', padding: spacing.md},
  contextIcons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  section: {gap: spacing.md},
  saveBar: {flexDirection: 'column'},
}));
