import {useEffect} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useBackButton} from 'hooks/useBackButton';
import {OverlayProgressContext} from './contexts';
import {useStyles} from './styles';
import {useIsTopOverlay} from './useIsTopOverlay';

export const TRANSITION_MS = 200;

export function OverlayLayer({isOpen, onClose, children}) {
  const styles = useStyles();
  const isTop = useIsTopOverlay(isOpen);
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({opacity: progress.get()}));

  useBackButton(isTop, onClose);

  useEffect(() => {
    // withTiming jumps to the end when the system asks for reduced motion.
    progress.set(
      withTiming(isOpen ? 1 : 0, {
        duration: TRANSITION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [isOpen, progress]);

  return (
    <View
      aria-hidden={!isTop}
      onAccessibilityEscape={onClose}
      style={[styles.layer, !isOpen && styles.closing]}>
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable
          testID="overlay-scrim"
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <OverlayProgressContext value={progress}>
        {children}
      </OverlayProgressContext>
    </View>
  );
}
