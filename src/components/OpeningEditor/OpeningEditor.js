import {QueryScreen} from 'common/QueryState/QueryScreen';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';
import {getProject} from 'store/projects/queries';
import {OpeningForm} from './OpeningForm';
import {useOpeningDraft} from './useOpeningDraft';

export function OpeningEditor({route}) {
  const {t} = useTranslation();
  const projectQuery = useStoreQuery(getProject, route.params.projectId);
  const draftQuery = useOpeningDraft(route.params);

  if (!projectQuery.data || !draftQuery.data) {
    return (
      <QueryScreen
        query={projectQuery.data ? draftQuery : projectQuery}
        notFoundTitle={t('opening.notFound')}
      />
    );
  }
  return (
    <OpeningForm
      key={draftQuery.data.opening.id}
      project={projectQuery.data}
      draft={draftQuery.data}
      onLoadOpening={draftQuery.loadOpening}
    />
  );
}
