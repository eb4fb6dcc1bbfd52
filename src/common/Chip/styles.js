import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    chip: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.input,
    },
    selected: {
      backgroundColor: colors.accentFill,
      borderColor: colors.accentFill,
    },
    // Not faded, because it still states the recorded choice.
    readOnlySelected: {
      backgroundColor: colors.surfaceMuted,
      borderColor: colors.borderStrong,
    },
    label: {flexShrink: 1},
    group: {flexDirection: 'row', gap: spacing.sm},
    wrapping: {flexWrap: 'wrap'},
    scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
    scrollerContent: {paddingHorizontal: spacing.lg},
  }),
);
