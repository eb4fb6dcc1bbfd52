import {Header} from 'common/Header/Header';
import {QueryState} from 'common/QueryState/QueryState';
import {Screen} from 'common/Screen/Screen';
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
      <Screen>
        <Header />
        <QueryState
          query={query}
          notFoundTitle={overview ? t('setEditor.noSet') : undefined}
          notFoundMessage={overview ? t('errors.projectClosed') : undefined}
        />
      </Screen>
    );
  }
  return (
    <SetForm
      project={overview.project}
      openings={overview.openings}
      initialOpeningId={openingId}
    />
  );
}
