import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {ProjectConflictNotice} from 'components/Sync/ProjectConflictNotice';
import {countOpenings} from 'exports/countOpenings';
import {describeContents} from 'exports/describeContents';
import {usePreference} from 'hooks/usePreference';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';
import {getProjectOverview} from 'store/projects/contents';
import {ExportFooter} from './ExportFooter';
import {FormatList} from './FormatList';
import {OpeningsNotice} from './OpeningsNotice';
import {UnavailableFilesNotice} from './UnavailableFilesNotice';
import {useProjectExport} from './useProjectExport';

// A hidden sheet reads nothing, however often the project is written.
async function getOverviewIfVisible(store, projectId, isVisible) {
  return isVisible ? getProjectOverview(store, projectId) : null;
}

function describeOpenings(t, openings) {
  const photoCount = openings.reduce(
    (sum, opening) => sum + opening.photoCount,
    0,
  );
  return describeContents(t, {...countOpenings(openings), photoCount});
}

export function ExportSheet({projectId, isVisible, onClose}) {
  const {t} = useTranslation();
  const [format, setFormat] = usePreference('exportFormat', 'pdf');
  const {data: overview, error: loadError} = useStoreQuery(
    getOverviewIfVisible,
    projectId,
    isVisible,
  );
  const {exportState, startExport, cancelExport, clearError} = useProjectExport(
    {projectId, format, onSent: onClose},
  );

  function handleClose() {
    cancelExport();
    clearError();
    onClose();
  }

  function handleFormatChange(nextFormat) {
    clearError();
    setFormat(nextFormat);
  }

  return (
    <BottomSheet
      isVisible={isVisible && Boolean(overview || loadError)}
      onClose={handleClose}
      title={
        overview
          ? t('exportSheet.title', {name: overview.project.name})
          : t('exportSheet.fallbackTitle')
      }
      subtitle={overview && describeOpenings(t, overview.openings)}
      footer={
        <ExportFooter
          format={format}
          exportState={exportState}
          onShare={startExport}
          onCancel={cancelExport}
        />
      }>
      {overview && <OpeningsNotice openings={overview.openings} />}
      <ProjectConflictNotice
        projectId={projectId}
        detail={t('exportSheet.conflictsDetail')}
        isPressable={false}
      />
      <UnavailableFilesNotice projectId={projectId} />
      <FormatList
        value={format}
        isLocked={exportState.phase !== 'idle'}
        onChange={handleFormatChange}
      />
    </BottomSheet>
  );
}
