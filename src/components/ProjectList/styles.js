import {createThemedStyles} from 'theme/createThemedStyles';

const CREATE_BUTTON_SIZE = 60;
const CELL_PADDING = 6;

export const DELETE_ACTION_WIDTH = 104;
export const CREATE_BUTTON_CLEARANCE = CREATE_BUTTON_SIZE + 24;

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    filters: {
      gap: spacing.md,
      paddingTop: spacing.xs,
      paddingBottom: CELL_PADDING,
      paddingHorizontal: spacing.lg,
    },
    grid: {paddingHorizontal: spacing.lg - CELL_PADDING},
    cell: {padding: CELL_PADDING},
    emptyContent: {flexGrow: 1},
    illustration: {marginBottom: spacing.sm},
    // Near the top, where the keyboard does not cover it.
    noMatch: {flexGrow: 0, paddingHorizontal: spacing.md},
    createButton: {
      position: 'absolute',
      width: CREATE_BUTTON_SIZE,
      height: CREATE_BUTTON_SIZE,
      margin: spacing.lg,
      backgroundColor: colors.accentFill,
      borderRadius: radii.sheet,
      boxShadow: `0 4px 12px ${colors.shadow}`,
    },

    swipeArea: {flexGrow: 1, overflow: 'hidden'},
    slidingCard: {flexGrow: 1},
    deleteButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      width: DELETE_ACTION_WIDTH - spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      backgroundColor: colors.errorFill,
      borderRadius: radii.card,
    },
    menuButton: {position: 'absolute', right: spacing.xs, bottom: 1},

    card: {flexGrow: 1, paddingTop: spacing.md, paddingBottom: 0},
    cardBody: {flexGrow: 1, paddingBottom: spacing.md},
    nameLine: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
    iconLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    growing: {flex: 1, minWidth: 0},
    recoveredBadge: {alignSelf: 'flex-start', marginTop: spacing.sm},
    // The right padding leaves room for the menu button, which lies above the card.
    cardFooter: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      paddingVertical: spacing.sm,
      paddingRight: spacing.xxl,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    counts: {flexDirection: 'row', alignItems: 'center', gap: 6},
  }),
);
