import {createContext} from 'react';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {countOpeningsWithWarnings} from 'store/projects/contents';

export const WarningCountsContext = createContext(undefined);

/**
 * Provides a Map of warning counts. Each count evaluates every opening of a
 * project, so `projects` are only those on screen. The counts arrive after the
 * cards, and a context delivers them without rendering each card again.
 */
export function WarningCountsProvider({projects, children}) {
  const projectIds = projects.map(project => project.id);
  const {data} = useStoreQuery(countOpeningsWithWarnings, projectIds);
  return <WarningCountsContext value={data}>{children}</WarningCountsContext>;
}
