import {useNavigation} from '@react-navigation/native';
import {FlatList} from 'react-native';
import {Button} from 'common/Button/Button';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';
import {ResultRow} from './ResultRow';
import {ResultSummary} from './ResultSummary';
import {useStyles} from './styles';

// What needs the user's attention comes first.
const OUTCOME_ORDER = ['failed', 'cancelled', 'imported', 'skipped'];

export function ImportResults({results, onChooseFile, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const listResults = outcome =>
    results.filter(result => result.outcome === outcome);
  const importedResults = listResults('imported');
  const failedCount = listResults('failed').length;
  const canOpen = importedResults.length === 1;
  const hasOnlyFailures = failedCount === results.length;

  function openProject() {
    const [{projectId}] = importedResults;
    onClose();
    navigation.navigate(ROUTES.ProjectDetail, {projectId});
  }

  return (
    <>
      <FlatList
        data={OUTCOME_ORDER.flatMap(listResults)}
        keyExtractor={result => String(result.index)}
        tabIndex={0}
        alwaysBounceVertical={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={
          <ResultSummary
            importedCount={importedResults.length}
            failedCount={failedCount}
          />
        }
        renderItem={({item}) => <ResultRow result={item} />}
      />
      {canOpen && (
        <Button label={t('importSheet.results.open')} onPress={openProject} />
      )}
      {hasOnlyFailures ? (
        <Button
          key="chooseFile"
          icon="folder"
          label={t('importSheet.chooseAnother')}
          onPress={onChooseFile}
        />
      ) : (
        <Button
          key="done"
          variant={canOpen ? 'secondary' : 'primary'}
          label={t('common.done')}
          onPress={onClose}
        />
      )}
    </>
  );
}
