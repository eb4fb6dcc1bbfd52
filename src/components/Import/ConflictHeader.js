import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Notice} from 'common/Notice/Notice';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

export function ConflictHeader({conflicts, newCount, onSkipAll, onImportAll}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const hasExisting = conflicts.some(({idUsage}) => idUsage === 'existing');
  const sentences = [
    t(
      `importSheet.conflicts.${hasExisting ? 'explanation' : 'deletedExplanation'}`,
    ),
    newCount > 0 && t('importSheet.conflicts.newCount', {count: newCount}),
  ];
  return (
    <View style={styles.listContent}>
      <Notice
        tone="info"
        title={t('importSheet.conflicts.title')}
        detail={sentences.filter(Boolean).join(' ')}
      />
      {conflicts.length > 1 && (
        <View style={styles.bulkActions}>
          <Button
            isCompact
            variant="text"
            label={t('importSheet.conflicts.skipAll')}
            onPress={onSkipAll}
          />
          <Button
            isCompact
            variant="text"
            label={t('importSheet.conflicts.importAll')}
            onPress={onImportAll}
          />
        </View>
      )}
    </View>
  );
}
