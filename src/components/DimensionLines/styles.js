import {createThemedStyles} from 'theme/createThemedStyles';

// The height of the controls. The hint takes the same, so that selecting a line
// does not resize the photo under the finger.
const DETAILS_HEIGHT = 152;

export const useStyles = createThemedStyles(
  ({colors, radii, sizes, spacing}) => {
    const panel = {
      gap: spacing.md,
      backgroundColor: colors.surface,
      borderColor: colors.border,
    };
    return {
      fill: {flex: 1},
      landscape: {flexDirection: 'row'},
      canvas: {flex: 1, backgroundColor: colors.surfaceMuted},
      photo: {position: 'absolute', pointerEvents: 'none'},
      failure: {
        position: 'absolute',
        top: spacing.md,
        left: spacing.lg,
        right: spacing.lg,
      },

      bottomPanel: {...panel, paddingTop: spacing.md},
      sidePanel: {
        ...panel,
        width: sizes.sidePanelWidth,
        paddingTop: spacing.lg,
        borderTopWidth: 1,
      },
      chipScroller: {flexGrow: 0},
      chips: {
        flexDirection: 'row',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
      },
      wrappingChips: {flexWrap: 'wrap'},
      details: {
        minHeight: DETAILS_HEIGHT,
        justifyContent: 'space-between',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
      },
      hint: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xxs,
        padding: spacing.md,
        backgroundColor: colors.background,
        borderRadius: radii.card,
      },
      hintIcon: {marginBottom: spacing.xs},
      hintText: {textAlign: 'center'},
      controlRow: {flexDirection: 'row', gap: spacing.sm},
      control: {
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.input,
      },
      labelButton: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
      },

      readings: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
      reading: {
        flexGrow: 1,
        flexBasis: '30%',
        justifyContent: 'space-between',
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.input,
      },
    };
  },
);
