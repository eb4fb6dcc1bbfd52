import {useState} from 'react';
import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {Button} from 'common/Button/Button';
import {Notice} from 'common/Notice/Notice';
import {showToast} from 'common/Toast/showToast';
import {ExportFooter} from 'components/ExportSheet/ExportFooter';
import {useTranslation} from 'hooks/useTranslation';
import {BackupGuide} from './BackupGuide';
import {BackupOutcome} from './BackupOutcome';
import {useBackup} from './useBackup';

const LIMIT_ERROR_CODES = ['zipTooLarge', 'zipTooManyFiles'];

export function BackupSheet({projectCount, isVisible, onClose}) {
  const {t} = useTranslation();
  const [outcome, setOutcome] = useState(null);
  const {backupState, startBackup, cancelBackup, clearError} =
    useBackup(handleShared);

  function handleClose() {
    cancelBackup();
    clearError();
    setOutcome(null);
    onClose();
  }

  function handleShared({shareResult, unavailableFiles}) {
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
    return LIMIT_ERROR_CODES.includes(backupState.error?.code) ? (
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
            exportState={backupState}
            onShare={startBackup}
            onCancel={cancelBackup}
          />
        )
      }>
      {renderContent()}
    </BottomSheet>
  );
}
