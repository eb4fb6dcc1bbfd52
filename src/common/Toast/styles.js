import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    toast: {
      width: '92%',
      maxWidth: sizes.sheetMaxWidth,
      minHeight: sizes.mainAction,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.surfaceInverse,
      borderRadius: radii.card,
      boxShadow: `0 4px 16px ${colors.shadow}`,
    },
    // The controls underneath stay usable.
    passive: {pointerEvents: 'none'},
    // A long action wraps below the message.
    message: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 190,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    text: {flex: 1, paddingVertical: spacing.md},
    action: {flexShrink: 1, marginRight: -spacing.sm},
  }),
);
