import {Header} from 'common/Header/Header';
import {Screen} from 'common/Screen/Screen';
import {useTranslation} from 'hooks/useTranslation';
import {ProjectEditor} from './ProjectEditor';
import {StoredProjectEditor} from './StoredProjectEditor';

export function ProjectForm({route}) {
  const {t} = useTranslation();
  const projectId = route.params?.projectId;
  return (
    <Screen>
      <Header
        leading="close"
        title={t(
          projectId ? 'projectForm.editTitle' : 'projectForm.createTitle',
        )}
      />
      {projectId ? (
        <StoredProjectEditor projectId={projectId} />
      ) : (
        <ProjectEditor project={null} />
      )}
    </Screen>
  );
}
