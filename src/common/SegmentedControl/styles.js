import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: spacing.xxs,
      backgroundColor: colors.surfaceMuted,
      borderRadius: radii.input + spacing.xxs,
    },
    // Segments keep their label's width, so a long translation wraps the row
    // instead of breaking a word.
    segment: {
      flexGrow: 1,
      minWidth: '18%',
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.input,
    },
    halfSegment: {minWidth: '40%'},
    selected: {
      backgroundColor: colors.surface,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    label: {textAlign: 'center'},
  }),
);
