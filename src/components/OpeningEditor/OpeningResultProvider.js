import {useDeferredValue, useMemo} from 'react';
import {useActiveField} from 'common/ReadingInput/useReadingController';
import {evaluateOpening} from 'domain/evaluateOpening';
import {findReadingHints} from 'domain/findHints';
import {READING_FIELDS} from 'domain/readingFields';
import {useFieldValues} from 'hooks/useFieldValues';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {getWindowSet} from 'store/windowSets/queries';
import {DeferredResultContext, OpeningSourcesContext} from './useOpeningResult';

const WATCHED_FIELDS = [
  ...READING_FIELDS,
  'type',
  'operation',
  'hingeSide',
  'direction',
  'copiedFields',
];

/** Serves the hooks in useOpeningResult.js. */
export function OpeningResultProvider({
  control,
  controller,
  project,
  openingId,
  children,
}) {
  const {data: windowSet = null} = useStoreQuery(getWindowSet, openingId);
  const opening = useDeferredValue(useFieldValues(control, WATCHED_FIELDS));
  const activeField = useDeferredValue(useActiveField(controller));

  const sources = useMemo(() => ({control, project}), [control, project]);
  const result = useMemo(() => {
    const evaluation = evaluateOpening(opening, project, windowSet);
    const hints = findReadingHints({
      opening,
      windowSet,
      evaluation,
      sizeRules: project,
    });
    return {opening, project, windowSet, evaluation, hints, activeField};
  }, [opening, project, windowSet, activeField]);

  return (
    <OpeningSourcesContext value={sources}>
      <DeferredResultContext value={result}>{children}</DeferredResultContext>
    </OpeningSourcesContext>
  );
}
