import {useCallback} from 'react';
import {Platform, TextInput} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {useReadingState} from './useReadingController';

/**
 * A TextInput that receives the meter's keys for `field`. It holds only text
 * that is being typed, so a stored value is never parsed again.
 */
export function MeterTextInput({controller, field, ...inputProps}) {
  const text = useReadingState(controller, () =>
    controller.getInputText(field),
  );
  const registerInput = useCallback(
    input => controller.registerInput(field, input),
    [controller, field],
  );

  function handleFocus() {
    // Android keeps the previous input's soft keyboard open, over the keypad.
    if (Platform.OS === 'android') {
      KeyboardController.dismiss({keepFocus: true});
    }
    controller.handleFocus(field);
  }

  return (
    <TextInput
      {...inputProps}
      ref={registerInput}
      value={text}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      contextMenuHidden
      disableKeyboardShortcuts
      spellCheck={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      returnKeyType="next"
      onFocus={handleFocus}
      onBlur={() => controller.handleBlur(field)}
      onChangeText={newText => controller.handleChangeText(field, newText)}
      onSubmitEditing={({nativeEvent}) =>
        controller.handleSubmit(field, nativeEvent.text)
      }
      onKeyPress={({nativeEvent}) =>
        nativeEvent.key === 'Backspace' && controller.clearValue()
      }
    />
  );
}
