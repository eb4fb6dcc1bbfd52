import {memo} from 'react';
import {View} from 'react-native';
import {ReadingSink} from 'common/ReadingInput/ReadingSink';
import {
  DIAGONAL_FIELDS,
  HEIGHT_FIELDS,
  WIDTH_FIELDS,
} from 'domain/readingFields';
import {getWarnedFields} from './getWarnedFields';
import {ReadingGroup} from './ReadingGroup';
import {useStyles} from './styles';
import {useDeferredResult} from './useOpeningResult';

const OTHER_FIELDS = [...DIAGONAL_FIELDS, 'depth', 'sillHeight'];

export const ReadingGrid = memo(function ReadingGrid({
  controller,
  isReadOnly,
  style,
}) {
  const styles = useStyles();
  const {opening, project, evaluation} = useDeferredResult();
  const warnedFields = getWarnedFields(evaluation);

  function describeField(field, smallestMm) {
    const valueMm = opening[field];
    const isWarned = valueMm !== null && warnedFields.includes(field);
    return {
      field,
      isCopied: opening.copiedFields.includes(field),
      isSmallest: valueMm === smallestMm,
      tone: isWarned ? (evaluation.hasError ? 'error' : 'warning') : undefined,
    };
  }

  const groups = [
    {
      name: 'widths',
      fields: WIDTH_FIELDS,
      spreadMm: evaluation.widthSpread,
      smallestMm: evaluation.width,
    },
    {
      name: 'heights',
      fields: HEIGHT_FIELDS,
      spreadMm: evaluation.heightSpread,
      smallestMm: evaluation.height,
    },
    {
      name: 'others',
      fields: OTHER_FIELDS,
      spreadMm: evaluation.diagonalDifference,
    },
  ];
  return (
    <View style={[styles.grid, style]}>
      {groups.map(({name, fields, spreadMm, smallestMm}) => (
        <ReadingGroup
          key={name}
          name={name}
          controller={controller}
          readings={fields.map(field =>
            describeField(field, spreadMm > 0 ? smallestMm : undefined),
          )}
          spreadMm={spreadMm}
          units={project.units}
          isReadOnly={isReadOnly}
        />
      ))}
      {!isReadOnly && <ReadingSink controller={controller} />}
    </View>
  );
});
