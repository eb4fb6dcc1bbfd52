import {ScrollView} from 'react-native';
import {Button} from 'common/Button/Button';
import {Notice} from 'common/Notice/Notice';
import {useTranslation} from 'hooks/useTranslation';
import {describeImportError} from './describeImportError';
import {useStyles} from './styles';

export function ImportFailure({error, onChooseFile}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} style={styles.list}>
        <Notice
          tone="error"
          title={t('importSheet.results.none')}
          detail={describeImportError(t, error)}
        />
      </ScrollView>
      <Button
        icon="folder"
        label={t('importSheet.chooseAnother')}
        onPress={onChooseFile}
      />
    </>
  );
}
