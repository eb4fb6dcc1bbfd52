import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {RowContent} from './RowContent';
import {useStyles} from './styles';

/** A pressable row ends in a chevron, unless `trailing` is given (`null` for nothing). */
export function ListRow({
  icon,
  title,
  value,
  detail,
  detailColor,
  isDestructive = false,
  trailing,
  style,
  ...containerProps
}) {
  const styles = useStyles();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container {...containerProps} style={[styles.row, style]}>
      <RowContent
        icon={icon}
        title={title}
        value={value}
        detail={detail}
        detailColor={detailColor}
        color={isDestructive ? 'errorText' : 'text'}
      />
      {trailing === undefined && isPressable ? (
        <Icon name="chevron-right" color="textMuted" />
      ) : (
        trailing
      )}
    </Container>
  );
}
