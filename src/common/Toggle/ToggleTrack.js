import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {THUMB_TRAVEL, useStyles} from './styles';

/** The picture of a switch, for a parent that has the `switch` role. */
export function ToggleTrack({value}) {
  const styles = useStyles();
  const offset = value ? THUMB_TRAVEL : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(offset, {duration: 140})}],
  }));
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}
