import {useTranslation} from 'react-i18next';
import {Header} from 'common/Header/Header';
import {QueryState} from 'common/QueryState/QueryState';
import {Screen} from 'common/Screen/Screen';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {getProjectOverview} from 'store/projects/contents';
import {FindingList} from './FindingList';

export function SiteCheck({route}) {
  const {t} = useTranslation();
  const query = useStoreQuery(getProjectOverview, route.params.projectId);
  const overview = query.data;
  return (
    <Screen>
      <Header title={t('siteCheck.title')} subtitle={overview?.project.name} />
      {overview ? (
        <FindingList project={overview.project} openings={overview.openings} />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
