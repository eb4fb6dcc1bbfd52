import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Footnote, Label} from 'common/Text/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {describeError} from 'localization/describeError';
import {useStyles} from './styles';

/** Pinned under the header, and low enough to leave the active field in view. */
export function SaveFailureBar({error, onRetry}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const title = t('opening.saveFailed');
  useAnnouncement(title);
  return (
    <View role="alert" style={styles.failureBar}>
      <View style={styles.fill}>
        <Label color="errorText" maxFontSizeMultiplier={1.1}>
          {title}
        </Label>
        <Footnote color="errorText" maxFontSizeMultiplier={1.1}>
          {describeError(t, error)}
        </Footnote>
      </View>
      <Button
        isCompact
        variant="destructiveText"
        label={t('common.retry')}
        onPress={onRetry}
        style={styles.retryButton}
      />
    </View>
  );
}
