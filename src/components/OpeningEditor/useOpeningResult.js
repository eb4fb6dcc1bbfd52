import {createContext, useContext, useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {evaluateOpening} from 'domain/evaluateOpening';
import {findReadingHints} from 'domain/findHints';
import {READING_FIELDS} from 'domain/readingFields';

const WATCHED_FIELDS = [
  ...READING_FIELDS,
  'type',
  'operation',
  'hingeSide',
  'direction',
  'copiedFields',
];

/** Holds `{control, project, windowSet}`, which a reading does not change. */
export const OpeningSourcesContext = createContext(null);
export const DeferredResultContext = createContext(null);

/** Returns the live `{opening, project, windowSet, evaluation, hints}`. */
export function useOpeningResult() {
  const {control, project, windowSet} = useContext(OpeningSourcesContext);
  const values = useWatch({control, name: WATCHED_FIELDS});
  return useMemo(() => {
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
}

/**
 * Returns the result with `activeField`, one render later than useOpeningResult.
 * The parts that use it do not delay a reading's value and frame size.
 */
export function useDeferredResult() {
  return useContext(DeferredResultContext);
}

/** Returns the live value of the reading `field`. */
export function useReading(field) {
  const {control} = useContext(OpeningSourcesContext);
  return useWatch({control, name: field});
}
