import {useContext} from 'react';
import {ScrollView, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from 'common/Button/Button';
import {OverlayProgressContext} from 'common/Overlay/contexts';
import {Body, OverlayTitle} from 'common/Text/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const progress = useContext(OverlayProgressContext);
  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  useAnnouncement(title);

  return (
    <View style={[styles.container, {marginTop: top, marginBottom: bottom}]}>
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, fadeStyle]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.body}
          contentContainerStyle={styles.texts}>
          <OverlayTitle>{title}</OverlayTitle>
          {Boolean(message) && <Body color="textMuted">{message}</Body>}
        </ScrollView>
        <View style={styles.actions}>
          {cancelLabel !== null && (
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
              style={styles.action}
            />
          )}
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel ?? t('common.ok')}
            onPress={onConfirm}
            style={styles.action}
          />
        </View>
      </Animated.View>
    </View>
  );
}
