import {useNavigation} from '@react-navigation/native';
import {BottomBar} from 'common/BottomBar/BottomBar';
import {Button} from 'common/Button/Button';
import {showErrorToast} from 'common/Toast/showToast';
import {isReadOnly} from 'domain/statusTransitions';
import {useIsNarrow} from 'hooks/useIsNarrow';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';
import {assertOpeningCapacity} from 'store/openings/commands';
import {ExportButton} from './ExportButton';
import {useStyles} from './styles';

export function ActionBar({project, openingCount, onReopen}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasIcons = !useIsNarrow();

  // The editor stores nothing until its first reading, too late to refuse.
  function addOpening() {
    try {
      assertOpeningCapacity(openingCount);
      navigation.navigate(ROUTES.OpeningEditor, {projectId: project.id});
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <BottomBar>
      <ExportButton projectId={project.id} hasIcon={hasIcons} />
      {isReadOnly(project) ? (
        <Button
          key="reopen"
          icon={hasIcons && 'lock-open'}
          label={t('readOnly.reopen')}
          onPress={onReopen}
          style={styles.mainAction}
        />
      ) : (
        <Button
          key="addOpening"
          icon={hasIcons && 'plus'}
          label={t('projectDetail.addOpening')}
          onPress={addOpening}
          style={styles.mainAction}
        />
      )}
    </BottomBar>
  );
}
