import {Header} from 'common/Header/Header';
import {IconButton} from 'common/IconButton/IconButton';
import {QueryState} from 'common/QueryState/QueryState';
import {Screen} from 'common/Screen/Screen';
import {useProjectImport} from 'components/Import/useProjectImport';
import {useIsTablet} from 'hooks/useIsTablet';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';
import {listProjects} from 'store/projects/queries';
import {CreateButton} from './CreateButton';
import {FilteredProjects} from './FilteredProjects';
import {NoProjects} from './NoProjects';

export function ProjectList({navigation}) {
  const {t} = useTranslation();
  const isTablet = useIsTablet();
  const query = useStoreQuery(listProjects);
  const {startImport, importSheet} = useProjectImport();
  const projects = query.data;
  const hasProjects = projects?.length > 0;
  const openForm = () => navigation.navigate(ROUTES.ProjectForm);

  return (
    <Screen>
      <Header isLarge leading="none" title={t('navigation.projects')}>
        {hasProjects && (
          <IconButton
            icon="download"
            label={t('projectList.import')}
            onPress={startImport}
          />
        )}
        {!isTablet && (
          <IconButton
            icon="settings"
            label={t('navigation.settings')}
            onPress={() => navigation.navigate(ROUTES.Settings)}
          />
        )}
      </Header>
      {!projects && <QueryState query={query} />}
      {projects?.length === 0 && (
        <NoProjects onCreate={openForm} onImport={startImport} />
      )}
      {hasProjects && <FilteredProjects projects={projects} />}
      {hasProjects && <CreateButton onPress={openForm} />}
      {importSheet}
    </Screen>
  );
}
