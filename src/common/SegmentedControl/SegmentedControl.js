import {View} from 'react-native';
import {Label} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useStyles} from './styles';

export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isDisabled,
  style,
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibleName}
            isDisabled={isDisabled || option.isDisabled}
            disabledStyle={isSelected ? styles.selected : undefined}
            onPress={isSelected ? undefined : () => onChange(option.value)}
            style={[
              styles.segment,
              options.length === 2 && styles.halfSegment,
              isSelected && styles.selected,
            ]}>
            <Label
              color={isSelected ? 'text' : 'textMuted'}
              style={styles.label}>
              {option.label}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}
