import {createThemedStyles} from 'theme/createThemedStyles';

const THUMB_SIZE = 24;
const TRACK_PADDING = 3;
export const THUMB_TRAVEL = 18;

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => ({
    toggle: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      backgroundColor: colors.borderStrong,
      borderRadius: radii.pill,
    },
    trackOn: {backgroundColor: colors.accentFill},
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      backgroundColor: colors.textOnFill,
      borderRadius: radii.pill,
    },
  }),
);
