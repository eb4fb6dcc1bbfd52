import {useRef} from 'react';
import {Pressable} from 'react-native';
import {showErrorToast} from 'common/Toast/showToast';
import {styles} from './styles';

/**
 * The base of every control. While a promise returned by `onPress` is pending,
 * further presses are ignored; a rejection is shown as an error toast.
 */
export function Touchable({
  onPress,
  isDisabled = false,
  disabledStyle = styles.disabled,
  style,
  ...props
}) {
  const isPendingRef = useRef(false);

  function handlePress(event) {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress?.(event);
    if (typeof result?.then === 'function') {
      isPendingRef.current = true;
      result.catch(showErrorToast).finally(() => {
        isPendingRef.current = false;
      });
    }
  }

  return (
    <Pressable
      role="button"
      {...props}
      disabled={isDisabled}
      onPress={handlePress}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDisabled && disabledStyle,
      ]}
    />
  );
}
