import {StyleSheet} from 'react-native';
import {radii} from 'theme/metrics';

export const styles = StyleSheet.create({
  drawing: {pointerEvents: 'none'},
  fluid: {alignSelf: 'stretch'},
  // Out of the flow, so that the drawing never keeps its parent from shrinking.
  fluidContent: {position: 'absolute', top: 0, left: 0},
  thumbnail: {borderRadius: radii.input},
});
