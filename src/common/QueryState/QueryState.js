import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {useTranslation} from 'hooks/useTranslation';
import {LoadingState} from './LoadingState';

/** Stands in for a screen's body while its `useStoreQuery` result has no data. */
export function QueryState({query, notFoundTitle, notFoundMessage}) {
  const {t} = useTranslation();
  if (query.error) {
    return (
      <EmptyState
        icon="circle-alert"
        title={t('common.loadFailed.title')}
        message={t('common.loadFailed.message')}>
        <Button label={t('common.retry')} onPress={() => query.reload()} />
      </EmptyState>
    );
  }
  if (query.isLoading) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon="search-x"
      title={notFoundTitle ?? t('common.notFound.title')}
      message={notFoundMessage ?? t('common.notFound.message')}
    />
  );
}
