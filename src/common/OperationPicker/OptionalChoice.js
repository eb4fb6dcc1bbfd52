import {View} from 'react-native';
import {ChipGroup} from 'common/Chip/ChipGroup';
import {Label} from 'common/Text/Text';
import {styles} from './styles';

/** A labelled single choice that a second press on the selected chip clears. */
export function OptionalChoice({label, values, getLabel, value, onChange}) {
  return (
    <View style={styles.choice}>
      <Label>{label}</Label>
      <ChipGroup
        label={label}
        options={values.map(option => ({
          value: option,
          label: getLabel(option),
        }))}
        value={value}
        onChange={option => onChange(option === value ? null : option)}
      />
    </View>
  );
}
