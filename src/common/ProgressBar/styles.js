import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(({colors, radii}) => ({
  track: {
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.pill,
  },
  fill: {height: 8, backgroundColor: colors.accent, borderRadius: radii.pill},
}));
