import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Icon} from 'common/Icon/Icon';
import {ControlText} from 'common/Text/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useStyles} from './styles';

const TONE_ICONS = {
  success: {name: 'circle-check', color: 'textOnInverse'},
  info: {name: 'info', color: 'textOnInverse'},
  warning: {name: 'triangle-alert', color: 'warningOnInverse'},
  error: {name: 'circle-alert', color: 'errorOnInverse'},
};

export function ToastMessage({message, tone, actionLabel, onAction, onHide}) {
  const styles = useStyles();
  useAnnouncement(message);

  // Always a promise, so that the button ignores the second press of a double tap.
  async function runAction() {
    onHide();
    await onAction();
  }

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.toast, !onAction && styles.passive]}>
      <View style={styles.message}>
        <Icon {...TONE_ICONS[tone]} />
        <ControlText color="textOnInverse" style={styles.text}>
          {message}
        </ControlText>
      </View>
      {onAction && (
        <Button
          isCompact
          variant="text"
          color="accentOnInverse"
          label={actionLabel}
          onPress={runAction}
          style={styles.action}
        />
      )}
    </View>
  );
}
