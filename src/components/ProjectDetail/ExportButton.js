import {useState} from 'react';
import {Button} from 'common/Button/Button';
import {ExportSheet} from 'components/ExportSheet/ExportSheet';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

export function ExportButton({projectId, hasIcon}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={hasIcon && 'share'}
        label={t('projectDetail.export')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.secondaryAction}
      />
      <ExportSheet
        projectId={projectId}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
