import {memo} from 'react';
import {View} from 'react-native';
import {Caption} from 'common/Text/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {attachUnits} from 'localization/attachUnits';
import {describeReadingStatus} from './describeReadingStatus';
import {StatusAction} from './StatusAction';
import {useStyles} from './styles';

/** The value that pending text will store, or what happened to the last reading. */
export const StatusLine = memo(function StatusLine({controller, state}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const options = controller.getOptions();
  const lengthFormat = useLengthFormat(options.units);
  const status = describeReadingStatus(t, {state, options, lengthFormat});
  useAnnouncement(status?.isPreview ? null : status?.text);
  if (!status) {
    return null;
  }
  const isError = status.color === 'errorText';
  return (
    <View style={[styles.status, isError && styles.errorStatus]}>
      <Caption
        color={status.color}
        numberOfLines={3}
        maxFontSizeMultiplier={1.3}
        style={styles.statusText}>
        {attachUnits(status.text)}
      </Caption>
      <StatusAction controller={controller} />
    </View>
  );
});
