import {dequal} from 'dequal';
import {useEffect, useMemo, useRef, useState} from 'react';
import {showErrorToast} from 'common/Toast/showToast';
import {openingSchema} from 'domain/schemas';
import {useIsMountedRef} from 'hooks/useIsMountedRef';
import {useStore} from 'hooks/useStore';
import {createOpeningWriter} from './createOpeningWriter';

const FIELD_NAMES = Object.keys(openingSchema.shape);

/**
 * Connects `form` to the store. `actions` is stable: it changes values, which are
 * stored at once. Changes from elsewhere, as by sync, reach each field not in use.
 */
export function useOpeningActions(form, draft) {
  const store = useStore();
  const [writer] = useState(() => createOpeningWriter(store, draft));
  const [saveError, setSaveError] = useState(null);
  const [isDeleted, setIsDeleted] = useState(false);
  const focusedTextFieldRef = useRef(null);
  const isMountedRef = useIsMountedRef();
  const {getValues, setValue} = form;

  const actions = useMemo(() => {
    /** Resolves to whether every valid change is stored. */
    async function save() {
      try {
        await writer.flush();
        setSaveError(null);
        return true;
      } catch (error) {
        setSaveError(error);
        if (!isMountedRef.current) {
          showErrorToast(error, {onRetry: save});
        }
        return false;
      }
    }

    function saveValue(name, value) {
      writer.queueValue(name, value);
      save();
    }

    function changeValues(values) {
      for (const [name, value] of Object.entries(values)) {
        setValue(name, value, {shouldValidate: typeof value === 'string'});
        writer.queueValue(name, value);
      }
      return save();
    }

    return {
      save,
      saveValue,
      changeValues,
      getValues,
      isStored: writer.isStored,
      ensureStored: () => writer.flush({mustStore: true}),
      setFocusedTextField(name) {
        focusedTextFieldRef.current = name;
      },
    };
  }, [writer, getValues, setValue, isMountedRef]);

  useEffect(() => {
    function applyStoredValues(opening) {
      for (const name of FIELD_NAMES) {
        const isInUse =
          writer.isQueued(name) || name === focusedTextFieldRef.current;
        if (!isInUse && !dequal(getValues(name), opening[name])) {
          setValue(name, opening[name]);
        }
      }
    }

    return store.subscribe(changes => {
      const change = changes.findLast(
        ({type, id}) => type === 'opening' && id === draft.opening.id,
      );
      if (change?.data) {
        applyStoredValues(change.data);
      }
      if (change) {
        setIsDeleted(!change.data);
      }
    });
  }, [store, writer, draft.opening.id, getValues, setValue]);

  return {actions, saveError, isDeleted};
}
