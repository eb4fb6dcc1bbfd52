import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {OverlayProgressContext} from 'common/Overlay/contexts';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** Slides the sheet with its overlay, and calls `onClose` after a drag downwards. */
export function useSheetMotion(onClose) {
  const {height: windowHeight} = useWindowDimensions();
  const progress = useContext(OverlayProgressContext);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(({translationY}) => {
      dragOffset.set(Math.max(translationY, 0));
    })
    .onEnd(({translationY, velocityY}) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      // Also after a dismissal, because `onClose` may keep the sheet open.
      dragOffset.set(withTiming(0));
    });

  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: (1 - progress.get()) * windowHeight + dragOffset.get()},
    ],
  }));

  return {dragGesture, motionStyle};
}
