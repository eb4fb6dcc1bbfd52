import {useContext} from 'react';
import {View} from 'react-native';
import {Caption, Heading} from 'common/Text/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'hooks/useTranslation';
import {ViewerContext} from './ViewerContext';
import {ViewerPanel} from './ViewerPanel';

export function DeletePanel() {
  const {t} = useTranslation();
  const {confirmDeletion} = useContext(ViewerContext);
  const title = t('photos.deleteTitle');
  useAnnouncement(title);
  return (
    <ViewerPanel
      role="alertdialog"
      aria-label={title}
      submitLabel={t('common.delete')}
      submitVariant="destructive"
      onSubmit={confirmDeletion}>
      <View>
        <Heading>{title}</Heading>
        <Caption>{t('photos.deleteMessage')}</Caption>
      </View>
    </ViewerPanel>
  );
}
