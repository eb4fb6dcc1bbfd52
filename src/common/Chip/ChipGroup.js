import {ScrollView, View} from 'react-native';
import {Chip} from './Chip';
import {useStyles} from './styles';

/** Single choice. The chips wrap, or with `isScrollable` scroll past the page margins. */
export function ChipGroup({
  label,
  options,
  value,
  onChange,
  isDisabled,
  isScrollable,
  style,
}) {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !isScrollable && styles.wrapping, style]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          aria-label={option.accessibleName}
          icon={option.icon}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) {
    return group;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}>
      {group}
    </ScrollView>
  );
}
