import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Notice} from 'common/Notice/Notice';
import {ReadOnlyNotice} from 'common/ReadOnlyNotice/ReadOnlyNotice';
import {SectionHeader} from 'common/SectionHeader/SectionHeader';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {ProjectConflictNotice} from 'components/Sync/ProjectConflictNotice';
import {STATUSES} from 'domain/enums';
import {isReadOnly} from 'domain/statusTransitions';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';
import {ProjectTitle} from './ProjectTitle';
import {SiteCheckNotice} from './SiteCheckNotice';
import {useStyles} from './styles';

/** Everything above the openings. */
export function ProjectIntro({
  project,
  contentRevision,
  openingCount,
  warnedOpenings,
  onChangeStatus,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const params = {projectId: project.id};
  const hasSiteCheck = isReadOnly(project)
    ? warnedOpenings.length > 0
    : openingCount > 0;
  return (
    <View style={styles.intro}>
      <ProjectTitle project={project} contentRevision={contentRevision} />
      <SegmentedControl
        label={t('projectDetail.status')}
        options={STATUSES.map(status => ({
          value: status,
          label: t(`statuses.${status}`),
        }))}
        value={project.status}
        onChange={onChangeStatus}
      />
      {isReadOnly(project) && <ReadOnlyNotice />}
      {project.isRecovered && (
        <Notice
          tone="info"
          icon="history"
          isAnnounced={false}
          title={t('projectDetail.recovered.title')}
          detail={t('projectDetail.recovered.detail')}
        />
      )}
      <ProjectConflictNotice projectId={project.id} />
      {hasSiteCheck && (
        <SiteCheckNotice
          warnedOpenings={warnedOpenings}
          onPress={() => navigation.navigate(ROUTES.SiteCheck, params)}
        />
      )}
      <SectionHeader
        isLarge
        title={t('openingCount', {count: openingCount})}
        style={styles.listTitle}>
        {!isReadOnly(project) && (
          <Button
            isCompact
            variant="text"
            icon="columns-2"
            label={t('projectDetail.addSet')}
            onPress={() => navigation.navigate(ROUTES.SetEditor, params)}
          />
        )}
      </SectionHeader>
    </View>
  );
}
