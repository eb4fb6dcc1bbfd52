import {View} from 'react-native';
import {Badge} from 'common/Badge/Badge';
import {StatusBadge} from 'common/Badge/StatusBadge';
import {Card} from 'common/Card/Card';
import {Icon} from 'common/Icon/Icon';
import {Body, Caption, ControlText, Footnote, Heading} from 'common/Text/Text';
import {useRecentDate} from 'hooks/useRecentDate';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';
import {WarningCountBadge} from './WarningCountBadge';

export function ProjectCard({project, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const lastEditedDate = useRecentDate(project.lastEditedAt);
  return (
    <Card testID="project-card" onPress={onPress} style={styles.card}>
      <View style={styles.cardBody}>
        <View style={styles.nameLine}>
          <Heading numberOfLines={2} style={styles.growing}>
            {project.name}
          </Heading>
          <StatusBadge status={project.status} />
        </View>
        {project.client !== null && (
          <Body numberOfLines={1}>{project.client}</Body>
        )}
        {project.site !== null && (
          <View style={styles.iconLine}>
            <Icon name="map-pin" size={14} color="textMuted" />
            <Caption numberOfLines={1} style={styles.growing}>
              {project.site}
            </Caption>
          </View>
        )}
        {project.isRecovered && (
          <Badge
            tone="accent"
            icon="history"
            label={t('sizes.recovered')}
            style={styles.recoveredBadge}
          />
        )}
      </View>
      <View style={styles.cardFooter}>
        <View style={styles.counts}>
          <Icon name="grid-2x2" size={16} />
          <ControlText>
            {t('openingCount', {count: project.openingCount})}
          </ControlText>
          <WarningCountBadge projectId={project.id} />
        </View>
        <Footnote>{lastEditedDate}</Footnote>
      </View>
    </Card>
  );
}
