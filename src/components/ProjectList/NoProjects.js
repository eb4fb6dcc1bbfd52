import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from 'common/Button/Button';
import {Drawing} from 'common/Drawing/Drawing';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {buildEmptyIllustration} from 'domain/drawing/buildEmptyIllustration';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

export function NoProjects({onCreate, onImport}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={[styles.emptyContent, {paddingBottom: bottom}]}>
      <EmptyState
        illustration={
          <Drawing
            drawing={buildEmptyIllustration()}
            style={styles.illustration}
          />
        }
        title={t('projectList.empty.title')}
        message={t('projectList.empty.message')}>
        <Button
          icon="plus"
          label={t('projectList.create')}
          onPress={onCreate}
        />
        <Button
          variant="text"
          icon="download"
          label={t('projectList.import')}
          onPress={onImport}
        />
      </EmptyState>
    </ScrollView>
  );
}
