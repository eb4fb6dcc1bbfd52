import {FirstFrame} from 'common/FirstFrame/FirstFrame';
import {QueryScreen} from 'common/QueryState/QueryScreen';
import {isReadOnly} from 'domain/statusTransitions';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';
import {getProjectOverview} from 'store/projects/contents';
import {SetForm} from './SetForm';

export function SetEditor({route}) {
  const {t} = useTranslation();
  const {projectId, openingId = null} = route.params;
  const query = useStoreQuery(getProjectOverview, projectId);
  const overview = query.data;
  const hasSet = overview?.openings.some(
    opening => opening.id === openingId && opening.windowSet,
  );

  if (!overview || (isReadOnly(overview.project) && !hasSet)) {
    return (
      <QueryScreen
        query={query}
        notFoundTitle={overview ? t('setEditor.noSet') : undefined}
        notFoundMessage={overview ? t('errors.projectClosed') : undefined}
      />
    );
  }
  return (
    <FirstFrame>
      <SetForm
        project={overview.project}
        openings={overview.openings}
        initialOpeningId={openingId}
      />
    </FirstFrame>
  );
}
