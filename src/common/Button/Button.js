import {ActivityIndicator} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {BodyStrong} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useTheme} from 'theme/useTheme';
import {useStyles} from './styles';

const CONTENT_COLORS = {
  primary: 'textOnFill',
  secondary: 'text',
  text: 'accentText',
  destructive: 'textOnFill',
  destructiveText: 'errorText',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  color = CONTENT_COLORS[variant],
  isCompact = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      aria-busy={isBusy}
      {...touchableProps}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && (
        <Icon name={icon} color={color} size={isCompact ? 18 : 20} />
      )}
      <BodyStrong
        color={color}
        style={[styles.label, isCompact && styles.compactLabel]}>
        {label}
      </BodyStrong>
    </Touchable>
  );
}
