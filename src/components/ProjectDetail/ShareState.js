import {View} from 'react-native';
import {Badge} from 'common/Badge/Badge';
import {Caption} from 'common/Text/Text';
import {useRecentDate} from 'hooks/useRecentDate';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

export function ShareState({project, contentRevision}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const date = useRecentDate(project.sharedAt);
  // An imported project has a share date, but no revision to compare with.
  const isRevisionKnown = project.sharedRevision !== null;
  const isChanged = project.sharedRevision !== contentRevision;
  return (
    <View style={styles.shareState}>
      <Caption>{t('projectDetail.lastShared', {date})}</Caption>
      {isRevisionKnown && (
        <Badge
          tone={isChanged ? 'warning' : 'neutral'}
          icon={isChanged ? 'pencil' : 'check'}
          label={
            isChanged
              ? t('projectDetail.changedSinceShared')
              : t('projectDetail.unchangedSinceShared')
          }
        />
      )}
    </View>
  );
}
