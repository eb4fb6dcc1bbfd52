import {dequal} from 'dequal';
import {memo} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {SectionHeader} from 'common/SectionHeader/SectionHeader';
import {useTranslation} from 'hooks/useTranslation';
import {OpeningReadingField} from './OpeningReadingField';
import {useStyles} from './styles';

// Two fields with five digits each, at the default text size.
const PAIR_MIN_WIDTH = 160;

// Four fields wrap as two pairs where their values would be clipped.
function splitIntoClusters(readings) {
  return readings.length === 4
    ? [readings.slice(0, 2), readings.slice(2)]
    : [readings];
}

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
  const minWidth =
    PAIR_MIN_WIDTH * Math.min(useWindowDimensions().fontScale, 1.3);
  const clusters = splitIntoClusters(readings);
  const isNarrow = clusters.length > 1;
  const spreadKey = name === 'others' ? 'opening.difference' : 'opening.spread';
  return (
    <View style={styles.group}>
      <SectionHeader
        title={`${t(`opening.groups.${name}`)} (${units})`}
        detail={spreadMm !== null && t(spreadKey, {value: spreadMm})}
      />
      <View style={styles.clusters}>
        {clusters.map((cluster, index) => (
          <View key={index} style={[styles.fieldRow, styles.fill, {minWidth}]}>
            {cluster.map(({field, tone, ...marks}) => (
              <OpeningReadingField
                key={field}
                controller={controller}
                field={field}
                label={t(`opening.shortFields.${field}`)}
                accessibleName={t(`fields.${field}`)}
                units={units}
                tone={tone}
                tag={getTagKey(marks) && t(getTagKey(marks))}
                tagIcon={marks.isCopied && isNarrow ? 'copy' : undefined}
                isReadOnly={isReadOnly}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}, dequal);
