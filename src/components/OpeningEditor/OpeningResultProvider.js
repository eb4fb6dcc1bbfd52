import {useDeferredValue, useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useActiveField} from 'common/ReadingInput/useReadingController';
import {evaluateOpening} from 'domain/evaluateOpening';
import {findReadingHints} from 'domain/findHints';
import {READING_FIELDS} from 'domain/readingFields';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {getWindowSet} from 'store/windowSets/queries';
import {DeferredResultContext, OpeningResultContext} from './useOpeningResult';

const WATCHED_FIELDS = [
  ...READING_FIELDS,
  'type',
  'operation',
  'hingeSide',
  'direction',
  'copiedFields',
];

/** Evaluates the form's readings, and re-renders only the parts that show them. */
export function OpeningResultProvider({
  control,
  controller,
  project,
  openingId,
  children,
}) {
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

  const activeField = useActiveField(controller);
  const deferredResult = useDeferredValue(
    useMemo(() => ({...result, activeField}), [result, activeField]),
  );

  return (
    <OpeningResultContext value={result}>
      <DeferredResultContext value={deferredResult}>
        {children}
      </DeferredResultContext>
    </OpeningResultContext>
  );
}
