import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Caption, Label} from 'common/Text/Text';
import {useTheme} from 'theme/useTheme';
import {FieldError} from './FieldError';
import {useStyles} from './styles';

/** Other props, `ref` included, go to the `TextInput`. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  isReadOnly = false,
  multiline = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Label aria-hidden>{label}</Label>}
      <View
        style={[
          styles.box,
          isReadOnly && styles.readOnly,
          isFocused && !isReadOnly && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textMuted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          {...inputProps}
          readOnly={isReadOnly}
          multiline={multiline}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        Boolean(hint) && <Caption>{hint}</Caption>
      )}
    </View>
  );
}
