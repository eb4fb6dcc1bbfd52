import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {useIsNarrow} from 'hooks/useIsNarrow';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

/** `textKey` is 'noSearchMatch' or 'noStatusMatch'. */
export function NoMatch({textKey, icon, searchText, onReset}) {
  const {t} = useTranslation();
  const styles = useStyles();
  // The icon would push the button under the Create button.
  const isNarrow = useIsNarrow();
  return (
    <EmptyState
      icon={!isNarrow && icon}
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
