import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {BodyStrong, Footnote, ReadingText} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useStyles} from './styles';

/** Each of `lines` is `{text, note}`, where `note` is optional. */
export function VersionOption({
  groupLabel,
  label,
  lines,
  isSelected,
  isCompact = false,
  ...touchableProps
}) {
  const styles = useStyles();
  const texts = lines.flatMap(({text, note}) => (note ? [text, note] : [text]));
  const Line = isCompact ? BodyStrong : ReadingText;
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      aria-label={[groupLabel, label, ...texts].join(', ')}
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
      {lines.map(({text, note}, index) => (
        <View key={index}>
          <Line>{text}</Line>
          {Boolean(note) && <Footnote>{note}</Footnote>}
        </View>
      ))}
    </Touchable>
  );
}
