import {QueryState} from 'common/QueryState/QueryState';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {getProject} from 'store/projects/queries';
import {ProjectEditor} from './ProjectEditor';

export function StoredProjectEditor({projectId}) {
  const query = useStoreQuery(getProject, projectId);
  return query.data ? (
    <ProjectEditor project={query.data} />
  ) : (
    <QueryState query={query} />
  );
}
