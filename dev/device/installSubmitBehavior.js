import {TextInput} from 'react-native';

/** react-native-web knows only `blurOnSubmit`, which `submitBehavior` replaced. */
export function installSubmitBehavior() {
  const renderTextInput = TextInput.render;
  TextInput.render = (props, ref) =>
    renderTextInput(
      props.submitBehavior === 'submit'
        ? {...props, blurOnSubmit: false}
        : props,
      ref,
    );
}
