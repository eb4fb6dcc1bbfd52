import {createThemedStyles} from 'theme/createThemedStyles';

const FORMAT_TILE_SIZE = 40;

export const useStyles = createThemedStyles(({colors, radii, spacing}) => ({
  formats: {gap: spacing.sm},
  format: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  formatTile: {
    width: FORMAT_TILE_SIZE,
    height: FORMAT_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.input,
  },
  selectedFormatTile: {backgroundColor: colors.accentFill},
  formatTexts: {flex: 1},
  progress: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  progressBar: {flex: 1},
  percent: {minWidth: 36, textAlign: 'right'},
}));
