import {useConfirm} from 'common/Confirm/useConfirm';
import {ListRow} from 'common/List/ListRow';
import {useTranslation} from 'hooks/useTranslation';

export function AccountChangeRow({onAccept}) {
  const {t} = useTranslation();
  const confirm = useConfirm();

  async function confirmUpload() {
    const isConfirmed = await confirm({
      title: t('sync.account.question'),
      message: t('sync.account.message'),
      confirmLabel: t('sync.account.confirm'),
    });
    if (isConfirmed) {
      await onAccept();
    }
  }

  return (
    <ListRow
      icon="upload"
      title={t('sync.account.action')}
      onPress={confirmUpload}
    />
  );
}
