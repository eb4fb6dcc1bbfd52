import {useCallback} from 'react';
import {TextInput} from 'react-native';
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
  return (
    <TextInput
      {...inputProps}
      ref={registerInput}
      value={text}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      contextMenuHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      blurOnSubmit={false}
      returnKeyType="next"
      onFocus={() => controller.handleFocus(field)}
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
