import {useState} from 'react';
import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {Button} from 'common/Button/Button';
import {Notice} from 'common/Notice/Notice';
import {showToast} from 'common/Toast/showToast';
import {ExportFooter} from 'components/ExportSheet/ExportFooter';
import {useFileShare} from 'components/ExportSheet/useFileShare';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {BackupGuide} from './BackupGuide';
import {BackupOutcome} from './BackupOutcome';

const LIMIT_ERROR_CODES = ['zipTooLarge', 'zipTooManyFiles'];

export function BackupSheet({projectCount, isVisible, onClose}) {
  const {t} = useTranslation();
  const store = useStore();
  const [outcome, setOutcome] = useState(null);
  const {exportState, startExport, cancelExport, clearError} = useFileShare({
    createFile: createBackupFile,
    onShared: handleShared,
  });

  async function createBackupFile(jobOptions) {
    // Loaded on first use, so that the ZIP library is not evaluated at start-up.
    const {createBackup} = await import('exports/createBackup');
    return createBackup(store, jobOptions);
  }

  function handleClose() {
    cancelExport();
    clearError();
    setOutcome(null);
    onClose();
  }

  function handleShared({unavailableFiles}, shareResult) {
    const isConfirmed = shareResult === 'completed';
    if (isConfirmed && unavailableFiles.length === 0) {
      handleClose();
      showToast(t('backup.shared'));
    } else {
      setOutcome({isConfirmed, unavailableFiles});
    }
  }

  function renderContent() {
    if (outcome) {
      return <BackupOutcome {...outcome} />;
    }
    return LIMIT_ERROR_CODES.includes(exportState.error?.code) ? (
      <Notice tone="info" detail={t('backup.tooLargeHint')} />
    ) : (
      <BackupGuide />
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={handleClose}
      title={t('backup.title')}
      subtitle={
        projectCount > 0 && t('backup.projectCount', {count: projectCount})
      }
      footer={
        outcome ? (
          <Button label={t('common.done')} onPress={handleClose} />
        ) : (
          <ExportFooter
            format="zip"
            exportState={exportState}
            onShare={startExport}
            onCancel={cancelExport}
          />
        )
      }>
      {renderContent()}
    </BottomSheet>
  );
}
