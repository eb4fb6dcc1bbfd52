import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, fonts, radii, sizes, spacing}) => ({
    column: {
      width: '100%',
      maxWidth: sizes.contentMaxWidth,
      alignSelf: 'center',
      paddingHorizontal: spacing.lg,
    },
    content: {flexGrow: 1},
    growing: {flex: 1},
    sectionTitle: {paddingTop: spacing.md, paddingBottom: spacing.sm},
    titleLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    allClearMark: {
      marginBottom: spacing.sm,
      padding: spacing.xl,
      backgroundColor: colors.successTint,
      borderRadius: radii.pill,
    },

    card: {
      overflow: 'hidden',
      marginBottom: spacing.sm,
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
    },
    cardHeader: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    finding: {
      flexDirection: 'row',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
      borderTopWidth: 1,
      borderTopColor: colors.surface,
    },
    error: {backgroundColor: colors.errorTint},
    warning: {backgroundColor: colors.warningTint},
    neutral: {borderTopColor: colors.border},
    emphasized: {fontFamily: fonts.semiBold},
    chevron: {alignSelf: 'center'},
  }),
);
