import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Notice} from 'common/Notice/Notice';
import {ProgressBar} from 'common/ProgressBar/ProgressBar';
import {BodyStrong, Caption} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

/** Cancel sits above the notice, so that a double tap on Continue cannot hit it. */
export function ImportProgress({percent, isCancelling, onCancel}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const activity = percent === 0 ? 'reading' : 'importing';
  const label = t(`importSheet.${isCancelling ? 'cancelling' : activity}`);
  return (
    <>
      <View style={styles.progressRow}>
        <View style={styles.progress}>
          <View aria-hidden style={styles.progressRow}>
            <BodyStrong style={styles.texts}>{label}</BodyStrong>
            <Caption>{t('exportSheet.percent', {percent})}</Caption>
          </View>
          <ProgressBar label={label} progress={percent / 100} />
        </View>
        <Button
          isCompact
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={isCancelling}
          onPress={onCancel}
        />
      </View>
      <Notice tone="neutral" detail={t('importSheet.keepOpen')} />
    </>
  );
}
