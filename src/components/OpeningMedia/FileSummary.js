import {View} from 'react-native';
import {ControlText, Footnote} from 'common/Text/Text';
import {useStyles} from './styles';

export function FileSummary({symbol, name, detail, detailColor}) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.fileSymbol}>{symbol}</View>
      <View style={styles.fileTexts}>
        <ControlText numberOfLines={1} ellipsizeMode="middle">
          {name}
        </ControlText>
        <Footnote color={detailColor}>{detail}</Footnote>
      </View>
    </>
  );
}
