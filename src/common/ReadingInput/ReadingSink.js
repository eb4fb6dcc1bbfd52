import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {Platform, TextInput} from 'react-native';
import {useTranslation} from 'hooks/useTranslation';
import {MeterTextInput} from './MeterTextInput';
import {SINK_FIELD} from './readingState';
import {useStyles} from './styles';
import {useReadingState} from './useReadingController';

// Lets a screen transition end, or another input take the focus.
const IDLE_DELAY_MS = 400;

/**
 * Takes the focus after the last field. Without it, the space or Enter of a
 * further reading would press whichever button the system focuses.
 */
export function ReadingSink({controller}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isScreenFocused = useIsFocused();
  const isIdle = useReadingState(
    controller,
    state => state.activeField === null,
  );

  // With no input focused, Android hands the meter's keys to the Back button.
  useEffect(() => {
    if (Platform.OS === 'android' && isScreenFocused && isIdle) {
      const timer = setTimeout(() => {
        if (
          controller.getOptions().isLaserMode &&
          !TextInput.State.currentlyFocusedInput()
        ) {
          controller.focusField(SINK_FIELD);
        }
      }, IDLE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [controller, isScreenFocused, isIdle]);

  return (
    <MeterTextInput
      controller={controller}
      field={SINK_FIELD}
      aria-label={t('readingInput.sink')}
      caretHidden
      style={styles.sink}
    />
  );
}
