import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {BodyStrong, Footnote, ReadingText} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useStyles} from './styles';

export function VersionOption({
  groupLabel,
  label,
  lines,
  isSelected,
  isCompact = false,
  ...touchableProps
}) {
  const styles = useStyles();
  const Line = isCompact ? BodyStrong : ReadingText;
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      aria-label={[groupLabel, label, ...lines].join(', ')}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <View style={styles.optionHeader}>
        <Footnote
          color={isSelected ? 'accentText' : 'textMuted'}
          style={styles.optionLabel}>
          {label}
        </Footnote>
        <Icon
          name={isSelected ? 'circle-check' : 'circle'}
          size={18}
          color={isSelected ? 'accentText' : 'textMuted'}
        />
      </View>
      {lines.map((line, index) => (
        <Line key={index}>{line}</Line>
      ))}
    </Touchable>
  );
}
