import {memo} from 'react';
import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Label} from 'common/Text/Text';
import {useTintStyles} from 'theme/tones';
import {styles} from './styles';

/** `accessibleName` replaces a label that needs its icon, such as "2" for "2 warnings". */
export const Badge = memo(function BadgeView({
  label,
  tone = 'neutral',
  icon,
  accessibleName,
  style,
}) {
  const tintStyles = useTintStyles();
  const color = `${tone}Text`;
  const namedProps = accessibleName && {
    accessible: true,
    role: 'img',
    'aria-label': accessibleName,
  };
  return (
    <View {...namedProps} style={[styles.badge, tintStyles[tone], style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Label color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Label>
    </View>
  );
});
