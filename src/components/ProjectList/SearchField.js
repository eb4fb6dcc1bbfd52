import {IconButton} from 'common/IconButton/IconButton';
import {TextField} from 'common/TextField/TextField';
import {useTranslation} from 'hooks/useTranslation';

export function SearchField({value, onChange}) {
  const {t} = useTranslation();
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      icon="search"
      label={t('projectList.search')}
      placeholder={t('projectList.search')}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="x"
            size={18}
            color="textMuted"
            label={t('projectList.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
