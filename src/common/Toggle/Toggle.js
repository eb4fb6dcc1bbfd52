import {Touchable} from 'common/Touchable/Touchable';
import {ToggleTrack} from './ToggleTrack';
import {useStyles} from './styles';

/** `children` are drawn before the switch and are part of its touch target. */
export function Toggle({
  label,
  value,
  onChange,
  children,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      {...touchableProps}
      onPress={() => onChange(!value)}
      style={[styles.toggle, style]}>
      {children}
      <ToggleTrack value={value} />
    </Touchable>
  );
}
