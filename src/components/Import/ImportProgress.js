import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {ProgressBar} from 'common/ProgressBar/ProgressBar';
import {BodyStrong, Caption} from 'common/Text/Text';
import {useStyles} from './styles';

export function ImportProgress({percent, isCancelling, onCancel}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const activity = percent === 0 ? 'reading' : 'importing';
  const label = t(`importSheet.${isCancelling ? 'cancelling' : activity}`);
  return (
    <>
      <View style={styles.progress}>
        <View aria-hidden style={styles.progressLabels}>
          <BodyStrong style={styles.texts}>{label}</BodyStrong>
          <Caption>{t('exportSheet.percent', {percent})}</Caption>
        </View>
        <ProgressBar label={label} progress={percent / 100} />
        <Caption>{t('importSheet.keepOpen')}</Caption>
      </View>
      {/* Compact and to one side, so that a double tap on Continue misses it. */}
      <Button
        isCompact
        variant="secondary"
        label={t('common.cancel')}
        isDisabled={isCancelling}
        onPress={onCancel}
        style={styles.cancel}
      />
    </>
  );
}
