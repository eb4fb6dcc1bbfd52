import {Icon} from 'common/Icon/Icon';
import {Footnote} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useStyles} from './styles';

export function RailItem({icon, label, isSelected, onPress}) {
  const styles = useStyles();
  const color = isSelected ? 'textOnFill' : 'textMutedOnInverse';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.railItem, isSelected && styles.selectedRailItem]}>
      <Icon name={icon} size={22} color={color} />
      <Footnote color={color} numberOfLines={1}>
        {label}
      </Footnote>
    </Touchable>
  );
}
