import {lightColors} from 'theme/colors';
import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    fill: {flex: 1},
    section: {gap: spacing.xs},
    bar: {flexDirection: 'column'},

    logoRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    logoTile: {
      width: 76,
      height: sizes.mainAction,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xs,
      borderWidth: 1,
      borderRadius: radii.card,
    },
    emptyLogoTile: {borderStyle: 'dashed', borderColor: colors.borderStrong},
    // A dark logo with a transparent background needs the report's white behind it.
    filledLogoTile: {
      backgroundColor: lightColors.surface,
      borderColor: colors.border,
    },
    logoImage: {width: '100%', height: '100%'},

    paper: {
      padding: spacing.lg,
      backgroundColor: lightColors.surface,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
    },
    reportHeading: {flexDirection: 'row', gap: spacing.md},
    reportLogo: {width: 88, height: 36},
  }),
);
