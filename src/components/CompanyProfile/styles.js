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
    reportHeading: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingBottom: spacing.sm,
      borderBottomWidth: 2,
      borderBottomColor: lightColors.text,
    },
    company: {maxWidth: '52%', alignItems: 'flex-end'},
    companyText: {textAlign: 'right'},
    reportLogo: {marginBottom: spacing.xs},
    facts: {flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm},
  }),
);
