import {StyleSheet} from 'react-native';
import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(({colors}) => ({
  content: {flex: 1},
  layer: {...StyleSheet.absoluteFill, overflow: 'hidden'},
  closing: {pointerEvents: 'none'},
  scrim: {...StyleSheet.absoluteFill, backgroundColor: colors.scrim},
}));
