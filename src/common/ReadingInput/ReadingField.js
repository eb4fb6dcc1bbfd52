import {memo} from 'react';
import {Pressable} from 'react-native';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTheme} from 'theme/useTheme';
import {FieldHeader} from './FieldHeader';
import {MeterTextInput} from './MeterTextInput';
import {useStyles} from './styles';
import {useReadingState} from './useReadingController';

const EMPTY_VALUE = '—';
const LABEL_COLORS = {
  active: 'accentText',
  warning: 'warningText',
  error: 'errorText',
};

/**
 * One value, entered with the meter or the keypad. `tone` is 'warning' or
 * 'error', and `tag` is a short note beside the label, such as "min".
 * `tagIcon` is drawn in its place in a narrow field.
 */
export const ReadingField = memo(function ReadingField({
  controller,
  field,
  label,
  accessibleName = label,
  valueMm = null,
  units = 'mm',
  tone,
  tag,
  tagIcon,
  isReadOnly = false,
  style,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {formatLength} = useLengthFormat(units);
  // Null while another field is active, so that only this one re-renders.
  const keypadText = useReadingState(controller, state =>
    state.activeField === field ? state.keypadText : null,
  );
  const isActive = keypadText !== null;
  const appearance = isActive ? 'active' : tone;

  const storedText = valueMm === null ? '' : formatLength(valueMm);
  const shownText = keypadText || storedText;
  const isStrong = Boolean(isActive ? keypadText : storedText);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={isReadOnly}
      onPress={() => controller.focusField(field)}
      style={[styles.field, styles[appearance], style]}>
      <FieldHeader
        label={label}
        color={LABEL_COLORS[appearance]}
        tag={tag}
        tagIcon={tagIcon}
      />
      <MeterTextInput
        controller={controller}
        field={field}
        aria-label={accessibleName}
        accessibilityHint={tag}
        readOnly={isReadOnly}
        placeholder={shownText || (isActive ? '' : EMPTY_VALUE)}
        placeholderTextColor={isStrong ? colors.text : colors.textMuted}
        caretHidden={Boolean(shownText)}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={1.3}
        style={styles.input}
      />
    </Pressable>
  );
});
