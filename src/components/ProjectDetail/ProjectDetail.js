import {Header} from 'common/Header/Header';
import {QueryState} from 'common/QueryState/QueryState';
import {Screen} from 'common/Screen/Screen';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {getProjectOverview} from 'store/projects/contents';
import {ProjectOverview} from './ProjectOverview';

export function ProjectDetail({route}) {
  const query = useStoreQuery(getProjectOverview, route.params.projectId);
  if (!query.data) {
    return (
      <Screen>
        <Header />
        <QueryState query={query} />
      </Screen>
    );
  }
  return <ProjectOverview {...query.data} />;
}
