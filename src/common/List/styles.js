import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    group: {
      overflow: 'hidden',
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
    },
    rows: {marginTop: -1},
    row: {
      minHeight: sizes.mainAction,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    // The value drops below the title when both do not fit on one line.
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    texts: {flexShrink: 1},
    // A long detail wraps before it pushes the value down.
    textsWithDetail: {flexGrow: 1, flexBasis: '50%'},
    value: {flexShrink: 1},
  }),
);
