import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Body, Caption} from 'common/Text/Text';
import {useStyles} from './styles';

export function RowContent({icon, title, value, detail, detailColor, color}) {
  const styles = useStyles();
  return (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.content}>
        <View style={[styles.texts, Boolean(detail) && styles.textsWithDetail]}>
          <Body color={color}>{title}</Body>
          {Boolean(detail) && <Caption color={detailColor}>{detail}</Caption>}
        </View>
        {Boolean(value) && <Caption style={styles.value}>{value}</Caption>}
      </View>
    </>
  );
}
