import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    container: {
      flexGrow: 1,
      width: '100%',
      maxWidth: sizes.dialogMaxWidth,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.xl,
    },
    iconCircle: {
      marginBottom: spacing.sm,
      padding: spacing.xl,
      backgroundColor: colors.neutralTint,
      borderRadius: radii.pill,
    },
    text: {maxWidth: '100%', textAlign: 'center'},
    actions: {
      minWidth: 180,
      maxWidth: '100%',
      marginTop: spacing.md,
      gap: spacing.sm,
    },
  }),
);
