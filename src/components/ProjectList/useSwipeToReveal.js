import {useLayoutEffect, useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const ACTIVATION_DISTANCE = 10;
const SLIDE_DURATION_MS = 180;
// A release counts as the position that its velocity reaches in this time.
const PROJECTION_SECONDS = 0.05;

function slideTo(offset, targetOffset, setIsRevealed) {
  'worklet';
  offset.set(
    withTiming(targetOffset, {duration: SLIDE_DURATION_MS}, isFinished => {
      if (isFinished && targetOffset === 0) {
        scheduleOnRN(setIsRevealed, false);
      }
    }),
  );
}

/**
 * Slides a card left by up to `width`, and back at once when `itemId` changes.
 * Gesture Handler's Swipeable takes longer to mount than the card inside it.
 */
export function useSwipeToReveal({itemId, width}) {
  const offset = useSharedValue(0);
  const [isRevealed, setIsRevealed] = useState(false);

  useLayoutEffect(() => {
    offset.set(0);
    setIsRevealed(false);
  }, [itemId, offset]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('card-swipe')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsRevealed, true))
        .onChange(({changeX}) => {
          offset.set(clamp(offset.get() + changeX, -width, 0));
        })
        .onEnd(({velocityX}) => {
          const isOpen =
            offset.get() + velocityX * PROJECTION_SECONDS < -width / 2;
          slideTo(offset, isOpen ? -width : 0, setIsRevealed);
        }),
    [offset, width],
  );

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  const closeSwipe = () => slideTo(offset, 0, setIsRevealed);
  return {gesture, slideStyle, isRevealed, closeSwipe};
}
