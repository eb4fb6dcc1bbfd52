import {Children} from 'react';
import {View} from 'react-native';
import {useStyles} from './styles';

/** A card of rows. Each row draws its top divider, and the card clips the first one. */
export function ListGroup({children, style, ...viewProps}) {
  const styles = useStyles();
  if (Children.toArray(children).length === 0) {
    return null;
  }
  return (
    <View {...viewProps} style={[styles.group, style]}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}
