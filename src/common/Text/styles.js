import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(({colors}) => ({
  // Android's font padding moves Poppins off the centre of its line.
  base: {includeFontPadding: false},
  ...Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
}));
