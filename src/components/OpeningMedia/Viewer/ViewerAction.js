import {Icon} from 'common/Icon/Icon';
import {Footnote} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useStyles} from './styles';

export function ViewerAction({icon, label, ...touchableProps}) {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={styles.action}>
      <Icon name={icon} size={22} />
      <Footnote color="text" style={styles.actionLabel}>
        {label}
      </Footnote>
    </Touchable>
  );
}
