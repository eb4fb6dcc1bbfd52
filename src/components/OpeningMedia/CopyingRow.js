import {ActivityIndicator, View} from 'react-native';
import {IconButton} from 'common/IconButton/IconButton';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'hooks/useTranslation';
import {useTheme} from 'theme/useTheme';
import {FileSummary} from './FileSummary';
import {useStyles} from './styles';

export function CopyingRow({name, onCancel}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  useAnnouncement(t('attachments.copying'));
  return (
    <View style={styles.fileRow}>
      <View style={styles.fileSummary}>
        <FileSummary
          symbol={<ActivityIndicator aria-hidden color={colors.neutralText} />}
          name={name}
          detail={t('attachments.copying')}
        />
      </View>
      <IconButton
        icon="x"
        color="textMuted"
        label={t('attachments.cancelCopying')}
        onPress={onCancel}
      />
    </View>
  );
}
