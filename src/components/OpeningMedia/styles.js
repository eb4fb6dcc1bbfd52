import {createThemedStyles} from 'theme/createThemedStyles';
import {spacing} from 'theme/metrics';

export const TILE_SIZE = 76;
export const TILE_PITCH = TILE_SIZE + spacing.sm;

export const useStyles = createThemedStyles(({colors, radii}) => {
  const tile = {
    width: TILE_SIZE,
    height: TILE_SIZE,
    marginRight: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.input,
  };
  const card = {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  };
  return {
    section: {gap: spacing.sm},
    // Offsets the button's padding, so that all headings are spaced alike.
    headerWithButton: {marginTop: -spacing.md, marginBottom: -spacing.sm},
    strip: {flexDirection: 'row', height: TILE_SIZE},
    tileList: {flex: 1},
    addTile: {
      ...tile,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.borderStrong,
    },
    photoTile: {
      ...tile,
      overflow: 'hidden',
      backgroundColor: colors.neutralTint,
    },
    progressTile: {
      ...tile,
      ...card,
      width: TILE_PITCH + TILE_SIZE,
      paddingLeft: spacing.md,
    },
    progressContent: {flex: 1, gap: spacing.xs},
    fileRow: {...card, paddingRight: spacing.xs, borderRadius: radii.card},
    fileSummary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
    },
    fileSymbol: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.neutralTint,
      borderRadius: radii.input,
    },
    fileTexts: {flex: 1},
  };
});
