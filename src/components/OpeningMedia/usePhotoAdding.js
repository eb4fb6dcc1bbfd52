import {AppError} from 'domain/AppError';
import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import {addPickedPhotos, requirePhotoCapacity} from 'store/photos/commands';
import {usePickerTask} from './usePickerTask';

export function usePhotoAdding({openingId, ensureOpeningStored}) {
  const store = useStore();
  const {imagePicker, imageResizer, permissions} = useServices();
  const pickerTask = usePickerTask();

  function addPhotosFrom(chooseFiles) {
    return pickerTask.runTask(async ({signal, setProgress}) => {
      // Android may end the process while the camera or a picker is open.
      await ensureOpeningStored();
      const limit = await requirePhotoCapacity(store, openingId);
      const files = await chooseFiles({limit});
      await addPickedPhotos(store, {
        imageResizer,
        openingId,
        files,
        signal,
        onProgress: index => setProgress({index, total: files.length}),
      });
    });
  }

  async function openCamera() {
    // Without this request, iOS shows a black camera after a denial.
    if ((await permissions.requestCamera()) !== 'granted') {
      throw new AppError('cameraDenied', 'The camera permission is denied');
    }
    return imagePicker.takePhoto();
  }

  return {
    ...pickerTask,
    takePhoto: () => addPhotosFrom(openCamera),
    pickPhotos: () => addPhotosFrom(options => imagePicker.pickPhotos(options)),
  };
}
