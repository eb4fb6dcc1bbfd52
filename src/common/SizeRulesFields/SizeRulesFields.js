import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ReadingField} from 'common/ReadingInput/ReadingField';
import {SectionHeader} from 'common/SectionHeader/SectionHeader';
import {styles} from './styles';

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
  return (
    <View style={styles.group}>
      <SectionHeader title={title} detail="mm" />
      <View style={styles.row}>
        {rules.map(rule => {
          const field = rule + fieldSuffix;
          return (
            <ReadingField
              key={field}
              controller={controller}
              field={field}
              label={t(`sizeRules.${rule}`)}
              accessibleName={getLabel(field)}
              valueMm={values[field]}
              isReadOnly={isReadOnly}
              style={styles.field}
            />
          );
        })}
      </View>
    </View>
  );
}
