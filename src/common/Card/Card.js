import {View} from 'react-native';
import {Touchable} from 'common/Touchable/Touchable';
import {useStyles} from './styles';

export function Card({isSelected, style, ...props}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      {...props}
      style={[styles.card, isSelected && styles.selected, style]}
    />
  );
}
