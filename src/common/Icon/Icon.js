import {memo} from 'react';
import {ICONS} from 'assets/icons';
import {useTheme} from 'theme/useTheme';
import {styles} from './styles';

/** Decorative: the control around it carries the accessible name. */
export const Icon = memo(function Icon({name, size = 20, color = 'text'}) {
  const {colors} = useTheme();
  const Glyph = ICONS[name];
  return (
    <Glyph
      aria-hidden
      width={size}
      height={size}
      color={colors[color]}
      style={styles.icon}
    />
  );
});
