import {Pressable} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {BodyStrong, SizeText} from 'common/Text/Text';
import {useStyles} from './styles';

/** `variant` is 'digitKey', 'actionKey' (with `icon`) or 'nextKey'. */
export function KeypadKey({variant, label, icon, onPress, isDisabled}) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      // The meter's Tab and Enter must not reach a key.
      tabIndex={-1}
      disabled={isDisabled}
      onPress={onPress}
      style={({pressed}) => [
        styles.key,
        styles[variant],
        pressed &&
          (variant === 'nextKey' ? styles.pressedNextKey : styles.pressedKey),
        isDisabled && styles.disabledKey,
      ]}>
      {variant === 'digitKey' && (
        <SizeText maxFontSizeMultiplier={1.2} style={styles.digit}>
          {label}
        </SizeText>
      )}
      {variant === 'actionKey' && <Icon name={icon} size={22} />}
      {variant === 'nextKey' && (
        <BodyStrong
          color="textOnFill"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}>
          {label}
        </BodyStrong>
      )}
    </Pressable>
  );
}
