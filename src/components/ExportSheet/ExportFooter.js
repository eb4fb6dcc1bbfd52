import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Notice} from 'common/Notice/Notice';
import {ProgressBar} from 'common/ProgressBar/ProgressBar';
import {Caption} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {describeError} from 'localization/describeError';
import {useStyles} from './styles';

/** Cancel sits above the main button, so that a double tap on Share cannot hit it. */
export function ExportFooter({format, exportState, onShare, onCancel}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {phase, percent, error} = exportState;
  const isCreating = phase === 'creating';
  const label = t(isCreating ? 'exportSheet.creating' : 'exportSheet.share', {
    format: format.toUpperCase(),
  });
  return (
    <>
      {error && <Notice tone="error" title={describeError(t, error)} />}
      {isCreating && (
        <View style={styles.progress}>
          <ProgressBar
            label={label}
            progress={percent / 100}
            style={styles.progressBar}
          />
          <Caption aria-hidden style={styles.percent}>
            {t('exportSheet.percent', {percent})}
          </Caption>
          <Button
            isCompact
            variant="secondary"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        </View>
      )}
      <Button
        icon="share"
        label={label}
        isBusy={phase !== 'idle'}
        onPress={onShare}
      />
    </>
  );
}
