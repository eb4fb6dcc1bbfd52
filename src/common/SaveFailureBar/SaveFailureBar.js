import {View} from 'react-native';
import {InlineAction} from 'common/Button/InlineAction';
import {Footnote, Label} from 'common/Text/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'hooks/useTranslation';
import {describeError} from 'localization/describeError';
import {useStyles} from './styles';

/** Pinned under the header, and low enough to leave the active field in view. */
export function SaveFailureBar({title, error, onRetry}) {
  const {t} = useTranslation();
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View role="alert" style={styles.bar}>
      <View style={styles.texts}>
        <Label color="errorText" maxFontSizeMultiplier={1.1}>
          {title}
        </Label>
        <Footnote color="errorText" maxFontSizeMultiplier={1.1}>
          {describeError(t, error)}
        </Footnote>
      </View>
      <InlineAction
        icon="refresh-cw"
        color="errorText"
        label={t('common.retry')}
        onPress={onRetry}
      />
    </View>
  );
}
