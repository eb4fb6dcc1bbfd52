import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Caption, ControlText} from 'common/Text/Text';
import {useStyles} from './styles';

export function LineHint({hasLines, isReadOnly}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const editingHintKey = hasLines
    ? 'dimensionLines.selectHint'
    : 'dimensionLines.drawHint';
  return (
    <View style={styles.hint}>
      <Icon
        name={isReadOnly ? 'lock' : 'pencil-ruler'}
        size={24}
        color="textMuted"
      />
      <View style={styles.fill}>
        <ControlText>
          {t(
            isReadOnly
              ? 'dimensionLines.readOnlyTitle'
              : 'dimensionLines.drawTitle',
          )}
        </ControlText>
        <Caption>
          {t(isReadOnly ? 'dimensionLines.readOnlyHint' : editingHintKey)}
        </Caption>
      </View>
    </View>
  );
}
