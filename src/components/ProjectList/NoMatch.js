import {useTranslation} from 'react-i18next';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {useStyles} from './styles';

/** `textKey` is 'noSearchMatch' or 'noStatusMatch'. */
export function NoMatch({textKey, icon, searchText, onReset}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <EmptyState
      icon={icon}
      title={t(`projectList.${textKey}.title`)}
      message={t(`projectList.${textKey}.message`, {query: searchText?.trim()})}
      style={styles.noMatch}>
      <Button
        variant="secondary"
        label={t(`projectList.${textKey}.action`)}
        onPress={onReset}
      />
    </EmptyState>
  );
}
