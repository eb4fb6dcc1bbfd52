import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {photoSchema} from 'domain/schemas';
import {useStore} from 'hooks/useStore';
import {ROUTES} from 'navigation/routes';
import {deletePhoto, updatePhoto} from 'store/photos/commands';

const captionResolver = zodResolver(photoSchema.pick({caption: true}));

/** `panel` is null or `{name: 'caption' | 'delete', photo, error}`. */
export function useViewer({photos, isReadOnly, onClose}) {
  const store = useStore();
  const navigation = useNavigation();
  const [panel, setPanel] = useState(null);
  const captionForm = useForm({resolver: captionResolver, mode: 'onChange'});
  const cancelPanel = () => setPanel(null);

  /** Resolves to whether `write` succeeded. A failure keeps the panel open. */
  async function submitPanel(write) {
    try {
      await write();
      setPanel(null);
      return true;
    } catch (error) {
      setPanel({...panel, error});
      return false;
    }
  }

  async function saveCaption() {
    return (
      (await captionForm.trigger()) &&
      submitPanel(() =>
        updatePhoto(store, panel.photo.id, captionForm.getValues()),
      )
    );
  }

  /** Before a swipe or a close: saves a typed caption, and cancels a deletion. */
  async function finishPanel() {
    const hasTypedCaption =
      panel?.name === 'caption' &&
      captionForm.getValues('caption') !== (panel.photo.caption ?? '');
    if (hasTypedCaption) {
      return saveCaption();
    }
    cancelPanel();
    return true;
  }

  return {
    photos,
    isReadOnly,
    panel,
    captionControl: captionForm.control,
    cancelPanel,
    finishPanel,
    saveCaption,
    // The index can exceed the list for one render after a deletion.
    getPhoto: index => photos[Math.min(index, photos.length - 1)],
    editCaption(photo) {
      captionForm.reset({caption: photo.caption ?? ''});
      setPanel({name: 'caption', photo});
    },
    requestDeletion: photo => setPanel({name: 'delete', photo}),
    confirmDeletion: () =>
      submitPanel(() => deletePhoto(store, panel.photo.id)),
    openDimensionLines(photo) {
      onClose();
      navigation.navigate(ROUTES.DimensionLines, {photoId: photo.id});
    },
    async closeViewer() {
      if (await finishPanel()) {
        onClose();
      }
    },
  };
}
