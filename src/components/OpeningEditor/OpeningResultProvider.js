import {useDeferredValue, useMemo} from 'react';
import {useActiveField} from 'common/ReadingInput/useReadingController';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {getWindowSet} from 'store/windowSets/queries';
import {
  DeferredResultContext,
  OpeningSourcesContext,
  useOpeningResult,
} from './useOpeningResult';

function DeferredResultProvider({controller, children}) {
  const result = useOpeningResult();
  const activeField = useActiveField(controller);
  const value = useMemo(
    () => ({...result, activeField}),
    [result, activeField],
  );
  return (
    <DeferredResultContext value={useDeferredValue(value)}>
      {children}
    </DeferredResultContext>
  );
}

/** Serves the hooks in useOpeningResult.js. */
export function OpeningResultProvider({
  control,
  controller,
  project,
  openingId,
  children,
}) {
  const {data: windowSet = null} = useStoreQuery(getWindowSet, openingId);
  const sources = useMemo(
    () => ({control, project, windowSet}),
    [control, project, windowSet],
  );
  return (
    <OpeningSourcesContext value={sources}>
      <DeferredResultProvider controller={controller}>
        {children}
      </DeferredResultProvider>
    </OpeningSourcesContext>
  );
}
