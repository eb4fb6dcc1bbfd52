import {View} from 'react-native';
import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {Button} from 'common/Button/Button';
import {Notice} from 'common/Notice/Notice';
import {Caption} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {formatDateTime} from 'localization/formatDate';
import {useStyles} from './styles';

/** The layout that the comparisons of readings and of sets share. */
export function ConflictSheet({
  title,
  conflict,
  confirmLabel,
  onConfirm,
  isReadOnly,
  children,
  ...sheetProps
}) {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const date = formatDateTime(conflict.updatedAt, i18n.language);
  return (
    <BottomSheet
      {...sheetProps}
      title={title}
      footer={
        !isReadOnly && <Button label={confirmLabel} onPress={onConfirm} />
      }>
      <View style={styles.comparison}>
        <Caption>{t('sync.conflicts.explanation', {date})}</Caption>
        {isReadOnly && (
          <Notice
            tone="neutral"
            icon="lock"
            detail={t('sync.conflicts.closed')}
          />
        )}
        {children}
      </View>
    </BottomSheet>
  );
}
