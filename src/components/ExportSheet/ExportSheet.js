import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {countOpenings} from 'exports/countOpenings';
import {usePreference} from 'hooks/usePreference';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';
import {getProjectOverview} from 'store/projects/contents';
import {ConflictsNotice} from './ConflictsNotice';
import {ExportFooter} from './ExportFooter';
import {FormatList} from './FormatList';
import {OpeningsNotice} from './OpeningsNotice';
import {UnavailableFilesNotice} from './UnavailableFilesNotice';
import {useProjectExport} from './useProjectExport';

// A hidden sheet reads nothing, however often the project is written.
async function getOverviewIfVisible(store, projectId, isVisible) {
  return isVisible ? getProjectOverview(store, projectId) : null;
}

/** Returns, for example, "5 openings · 1 set · 9 photos". */
function describeContents(t, openings) {
  const {openingCount, setCount} = countOpenings(openings);
  const photoCount = openings.reduce((sum, item) => sum + item.photoCount, 0);
  return [
    t('openingCount', {count: openingCount}),
    setCount > 0 && t('exportSheet.setCount', {count: setCount}),
    photoCount > 0 && t('exportSheet.photoCount', {count: photoCount}),
  ]
    .filter(Boolean)
    .join(' · ');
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
    projectId,
    onClose,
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
      subtitle={overview && describeContents(t, overview.openings)}
      footer={
        <ExportFooter
          format={format}
          exportState={exportState}
          onShare={() => startExport(format)}
          onCancel={cancelExport}
        />
      }>
      {overview && <OpeningsNotice openings={overview.openings} />}
      <ConflictsNotice projectId={projectId} />
      <UnavailableFilesNotice projectId={projectId} />
      <FormatList
        value={format}
        isLocked={exportState.phase !== 'idle'}
        onChange={handleFormatChange}
      />
    </BottomSheet>
  );
}
