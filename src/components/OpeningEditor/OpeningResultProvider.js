import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {evaluateOpening} from 'domain/evaluateOpening';
import {findReadingHints} from 'domain/findHints';
import {READING_FIELDS} from 'domain/readingFields';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {getWindowSet} from 'store/windowSets/queries';
import {OpeningResultContext} from './useOpeningResult';

const WATCHED_FIELDS = [
  ...READING_FIELDS,
  'type',
  'operation',
  'hingeSide',
  'direction',
  'copiedFields',
];

/** Evaluates the form's readings, and re-renders only the parts that show them. */
export function OpeningResultProvider({control, project, openingId, children}) {
  const values = useWatch({control, name: WATCHED_FIELDS});
  const {data: windowSet = null} = useStoreQuery(getWindowSet, openingId);

  const result = useMemo(() => {
    const opening = Object.fromEntries(
      WATCHED_FIELDS.map((name, index) => [name, values[index]]),
    );
    const evaluation = evaluateOpening(opening, project, windowSet);
    const hints = findReadingHints({
      opening,
      windowSet,
      evaluation,
      sizeRules: project,
    });
    return {opening, project, windowSet, evaluation, hints};
  }, [values, project, windowSet]);

  return <OpeningResultContext value={result}>{children}</OpeningResultContext>;
}
