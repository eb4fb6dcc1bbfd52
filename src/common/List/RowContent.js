import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Body, Caption} from 'common/Text/Text';
import {useStyles} from './styles';

export function RowContent({icon, title, value, detail, detailColor, color}) {
  const styles = useStyles();
  return (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Body color={color} style={styles.shrinking}>
            {title}
          </Body>
          {Boolean(value) && (
            <Caption style={styles.shrinking}>{value}</Caption>
          )}
        </View>
        {Boolean(detail) && <Caption color={detailColor}>{detail}</Caption>}
      </View>
    </>
  );
}
