import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from 'theme/metrics';
import {styles} from './styles';

// Leaves room for the field's error message above the keyboard.
const KEYBOARD_CLEARANCE = 64;

/** The scrolling body of a screen. Set `hasBottomInset` when no bar follows it. */
export function FormScrollView({
  hasBottomInset = false,
  contentContainerStyle,
  ...scrollViewProps
}) {
  const {bottom} = useSafeAreaInsets();
  const paddingBottom = spacing.xl + (hasBottomInset ? bottom : 0);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      {...scrollViewProps}
      contentContainerStyle={[
        styles.content,
        {paddingBottom},
        contentContainerStyle,
      ]}
    />
  );
}
