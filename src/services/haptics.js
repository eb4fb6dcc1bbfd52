import {Platform, Vibration} from 'react-native';

const SUCCESS_DURATION_MS = 50;

// Two pulses. Android alternates delay and duration. iOS has a fixed duration
// of about 400 ms and reads every entry as a delay.
const FAILURE_PATTERN_MS = Platform.select({
  android: [0, 150, 100, 150],
  ios: [0, 600],
});

export const haptics = {
  vibrateSuccess: () => Vibration.vibrate(SUCCESS_DURATION_MS),
  vibrateFailure: () => Vibration.vibrate(FAILURE_PATTERN_MS),
};
