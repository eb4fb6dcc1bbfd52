import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import {addAttachment} from 'store/attachments/commands';
import {usePickerTask} from './usePickerTask';

export function useAttachmentAdding({openingId, ensureOpeningStored}) {
  const store = useStore();
  const {documentPicker} = useServices();
  const pickerTask = usePickerTask();

  function pickAttachment() {
    return pickerTask.runTask(async ({signal, setProgress}) => {
      // Android may end the process while the picker is open.
      await ensureOpeningStored();
      const pickedDocument = await documentPicker.pickDocument({
        kind: 'attachment',
      });
      if (pickedDocument) {
        setProgress({name: pickedDocument.name});
        await addAttachment(store, {
          documentPicker,
          openingId,
          pickedDocument,
          signal,
        });
      }
    });
  }

  return {...pickerTask, pickAttachment};
}
