import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Screen} from 'common/Screen/Screen';
import {Footnote} from 'common/Text/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'hooks/useTranslation';
import {styles} from './styles';

/** Shows the technical message too, because the app sends no crash report. */
export function FailureScreen({
  icon,
  title,
  message,
  error,
  actionLabel,
  onAction,
}) {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <Screen>
      <ScrollView
        contentContainerStyle={[styles.failure, {paddingBottom: bottom}]}>
        <EmptyState icon={icon} title={title} message={message}>
          <Button label={actionLabel} onPress={() => onAction()} />
        </EmptyState>
        <Footnote selectable style={styles.technicalDetails}>
          {t('startup.technicalDetails', {
            details: error?.message ?? String(error),
          })}
        </Footnote>
      </ScrollView>
    </Screen>
  );
}
