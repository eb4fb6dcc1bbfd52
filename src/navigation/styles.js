import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    layout: {flex: 1, flexDirection: 'row'},
    workArea: {flex: 1},
    rail: {backgroundColor: colors.surfaceInverse},
    // A minimum, so that the rail widens for long labels and large text.
    railItems: {
      minWidth: sizes.railWidth,
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.sm,
      paddingTop: spacing.md,
    },
    railItem: {
      alignSelf: 'stretch',
      minHeight: 64,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      padding: spacing.xs,
      borderRadius: radii.card,
    },
    selectedRailItem: {backgroundColor: colors.accentFill},
  }),
);
