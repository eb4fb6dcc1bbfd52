import {StyleSheet} from 'react-native';
import {createThemedStyles} from 'theme/createThemedStyles';
import {typography} from 'theme/typography';

export const variantStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typography).map(([variant, textStyle]) => [
      variant,
      // Android's font padding moves Poppins off the centre of its line.
      {...textStyle, includeFontPadding: false},
    ]),
  ),
);

export const useColorStyles = createThemedStyles(({colors}) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
);
