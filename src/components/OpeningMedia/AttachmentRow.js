import {useState} from 'react';
import {View} from 'react-native';
import {ActionSheet} from 'common/ActionSheet/ActionSheet';
import {useConfirm} from 'common/Confirm/useConfirm';
import {Icon} from 'common/Icon/Icon';
import {IconButton} from 'common/IconButton/IconButton';
import {Touchable} from 'common/Touchable/Touchable';
import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {formatFileSize} from 'localization/formatFileSize';
import {deleteAttachment} from 'store/attachments/commands';
import {resolvePath} from 'store/files/paths';
import {FILE_STATE_ICONS} from './fileStates';
import {FileSummary} from './FileSummary';
import {useStyles} from './styles';

export function AttachmentRow({attachment, fileState, isReadOnly}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const store = useStore();
  const {documentViewer, fileSystem} = useServices();
  const confirm = useConfirm();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const {id, name, mime, size, filePath} = attachment;

  const isReady = fileState === 'ready';
  const typeIcon = mime === 'application/pdf' ? 'file-text' : 'image';
  const typeName = filePath.split('.').pop().toUpperCase();
  const detail = isReady
    ? `${typeName} · ${formatFileSize(t, size)}`
    : t(`fileStates.${fileState}.title`);
  const showMenu = () => setIsMenuVisible(true);

  function openAttachment() {
    const path = resolvePath(fileSystem, filePath);
    return documentViewer.viewDocument({path, mimeType: mime, title: name});
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('attachments.deleteTitle'),
      message: t('attachments.deleteMessage', {name}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAttachment(store, id);
    }
  }

  return (
    <View style={styles.fileRow}>
      <Touchable
        onPress={isReady ? openAttachment : showMenu}
        style={styles.fileSummary}>
        <FileSummary
          symbol={
            <Icon
              name={FILE_STATE_ICONS[fileState] ?? typeIcon}
              color="neutralText"
            />
          }
          name={name}
          detail={detail}
          detailColor={fileState === 'missing' ? 'errorText' : 'textMuted'}
        />
      </Touchable>
      {!isReadOnly && (
        <IconButton
          icon="ellipsis"
          label={t('attachments.actions', {name})}
          onPress={showMenu}
        />
      )}
      <ActionSheet
        isVisible={isMenuVisible}
        title={name}
        subtitle={isReady ? detail : t(`fileStates.${fileState}.detail`)}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          isReady && {
            label: t('attachments.open'),
            icon: 'external-link',
            onPress: openAttachment,
          },
          !isReadOnly && {
            label: t('common.delete'),
            icon: 'trash',
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </View>
  );
}
