import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {styles} from './styles';

export function IconButton({
  icon,
  label,
  color,
  size = 22,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, style]}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}
