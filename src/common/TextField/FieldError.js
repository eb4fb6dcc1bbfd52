import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Caption} from 'common/Text/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useStyles} from './styles';

export function FieldError({message}) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.error}>
      <Icon name="circle-alert" size={18} color="errorText" />
      <Caption color="errorText" style={styles.errorText}>
        {message}
      </Caption>
    </View>
  );
}
