import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Caption, ControlText} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

function getHint({hasLines, isReadOnly}) {
  if (isReadOnly) {
    return {icon: 'lock', title: 'readOnly.title', detail: 'readOnly.detail'};
  }
  const detail = hasLines
    ? 'dimensionLines.selectHint'
    : 'dimensionLines.drawHint';
  return {icon: 'pencil-ruler', title: 'dimensionLines.drawTitle', detail};
}

export function LineHint({hasLines, isReadOnly}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {icon, title, detail} = getHint({hasLines, isReadOnly});
  return (
    <View style={styles.hint}>
      <View style={styles.hintIcon}>
        <Icon name={icon} size={24} color="textMuted" />
      </View>
      <ControlText style={styles.hintText}>{t(title)}</ControlText>
      <Caption style={styles.hintText}>{t(detail)}</Caption>
    </View>
  );
}
