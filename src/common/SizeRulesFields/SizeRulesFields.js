import {View, useWindowDimensions} from 'react-native';
import {ReadingField} from 'common/ReadingInput/ReadingField';
import {SectionHeader} from 'common/SectionHeader/SectionHeader';
import {useTranslation} from 'hooks/useTranslation';
import {styles} from './styles';

// A field's label has one line, so the row wraps before a label is cut short.
const LABEL_CHARACTER_WIDTH = 6.6;
const FIELD_PADDING = 18;

/**
 * A titled row of clearances or thresholds, in millimetres. `rules` are names
 * from SIZE_RULE_FIELDS. The key of a rule in `values` and in `controller` is
 * the rule plus `fieldSuffix`, and `getLabel(key)` is its accessible name.
 */
export function SizeRulesFields({
  controller,
  title,
  rules,
  fieldSuffix = '',
  values,
  getLabel,
  isReadOnly,
}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.group}>
      <SectionHeader title={title} detail="mm" />
      <View style={styles.row}>
        {rules.map(rule => {
          const field = rule + fieldSuffix;
          const label = t(`sizeRules.${rule}`);
          const labelWidth = label.length * LABEL_CHARACTER_WIDTH * fontScale;
          return (
            <ReadingField
              key={field}
              controller={controller}
              field={field}
              label={label}
              accessibleName={getLabel(field)}
              valueMm={values[field]}
              isReadOnly={isReadOnly}
              style={{minWidth: labelWidth + FIELD_PADDING}}
            />
          );
        })}
      </View>
    </View>
  );
}
