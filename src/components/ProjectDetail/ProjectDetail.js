import {FirstFrame} from 'common/FirstFrame/FirstFrame';
import {QueryScreen} from 'common/QueryState/QueryScreen';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {getProjectOverview} from 'store/projects/contents';
import {ProjectOverview} from './ProjectOverview';

export function ProjectDetail({route}) {
  const query = useStoreQuery(getProjectOverview, route.params.projectId);
  if (!query.data) {
    return <QueryScreen query={query} />;
  }
  return (
    <FirstFrame>
      <ProjectOverview {...query.data} />
    </FirstFrame>
  );
}
