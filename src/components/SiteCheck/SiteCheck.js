import {View} from 'react-native';
import {FirstFrame} from 'common/FirstFrame/FirstFrame';
import {Header} from 'common/Header/Header';
import {QueryState} from 'common/QueryState/QueryState';
import {Screen} from 'common/Screen/Screen';
import {ProjectConflictNotice} from 'components/Sync/ProjectConflictNotice';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';
import {getProjectOverview} from 'store/projects/contents';
import {FindingList} from './FindingList';
import {useStyles} from './styles';

export function SiteCheck({route}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {projectId} = route.params;
  const query = useStoreQuery(getProjectOverview, projectId);
  const overview = query.data;
  return (
    <Screen>
      <Header title={t('siteCheck.title')} subtitle={overview?.project.name} />
      <View style={styles.column}>
        <ProjectConflictNotice projectId={projectId} />
      </View>
      {overview ? (
        <FirstFrame>
          <FindingList
            project={overview.project}
            openings={overview.openings}
          />
        </FirstFrame>
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
