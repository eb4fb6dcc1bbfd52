import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from 'common/IconButton/IconButton';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

export function CreateButton({onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom, right} = useSafeAreaInsets();
  return (
    <IconButton
      icon="plus"
      size={28}
      color="textOnFill"
      label={t('projectList.create')}
      onPress={onPress}
      style={[styles.createButton, {bottom, right}]}
    />
  );
}
