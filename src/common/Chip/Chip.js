import {Icon} from 'common/Icon/Icon';
import {ControlText} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useStyles} from './styles';

/** A button, or a radio button when `isSelected` is given. */
export function Chip({
  label,
  icon,
  isSelected,
  color = 'text',
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const selectedColor = touchableProps.isDisabled ? 'text' : 'textOnFill';
  const contentColor = isSelected ? selectedColor : color;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabledStyle={isSelected ? styles.readOnlySelected : undefined}
      {...touchableProps}
      style={[styles.chip, isSelected && styles.selected, style]}>
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <ControlText color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </ControlText>
    </Touchable>
  );
}
