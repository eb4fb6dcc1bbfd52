import {useMemo} from 'react';
import {useStoreQuery} from 'hooks/useStoreQuery';

/**
 * Returns a query result that keeps its identity while its content is equal.
 * Every reading reruns the query, and must not render the memoised lists again.
 */
export function useOpeningRecords(listRecords, openingId) {
  const {data, error, reload} = useStoreQuery(listRecords, openingId);
  const json = JSON.stringify(data ?? []);
  const isLoaded = data !== undefined;
  return useMemo(
    () => ({records: JSON.parse(json), isLoaded, error, reload}),
    [json, isLoaded, error, reload],
  );
}
