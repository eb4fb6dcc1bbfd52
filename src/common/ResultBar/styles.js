import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    bar: {
      backgroundColor: colors.surfaceInverse,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
    },
    row: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    compactRow: {paddingVertical: 0},
    sizeLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    texts: {flex: 1},
  }),
);
