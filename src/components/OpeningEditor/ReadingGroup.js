import {dequal} from 'dequal';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ReadingField} from 'common/ReadingInput/ReadingField';
import {SectionHeader} from 'common/SectionHeader/SectionHeader';
import {useStyles} from './styles';

function getTagKey({isCopied, isSmallest}) {
  if (isCopied) {
    return 'opening.copiedTag';
  }
  return isSmallest ? 'opening.smallestTag' : null;
}

/** One row of the grid. Compared by value, so that a reading redraws one row. */
export const ReadingGroup = memo(function ReadingGroup({
  name,
  controller,
  readings,
  spreadMm,
  units,
  isReadOnly,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const spreadKey = name === 'others' ? 'opening.difference' : 'opening.spread';
  return (
    <View style={styles.group}>
      <SectionHeader
        title={`${t(`opening.groups.${name}`)} (${units})`}
        detail={spreadMm !== null && t(spreadKey, {value: spreadMm})}
      />
      <View style={styles.fieldRow}>
        {readings.map(({field, valueMm, tone, ...marks}) => (
          <ReadingField
            key={field}
            controller={controller}
            field={field}
            label={t(`opening.shortFields.${field}`)}
            accessibleName={t(`fields.${field}`)}
            valueMm={valueMm}
            units={units}
            tone={tone}
            tag={getTagKey(marks) && t(getTagKey(marks))}
            isReadOnly={isReadOnly}
          />
        ))}
      </View>
    </View>
  );
}, dequal);
