import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useConfirm} from 'common/Confirm/useConfirm';
import {useReadingController} from 'common/ReadingInput/useReadingController';
import {showToast} from 'common/Toast/showToast';
import {hasElementSize} from 'domain/drawing/layOutSet';
import {getAlignedOffset} from 'domain/getAlignedOffset';
import {LIMITS} from 'domain/limits';
import {normalizeOperation} from 'domain/operationRules';
import {useTranslation} from 'hooks/useTranslation';
import {describeValidation} from 'localization/describeValidation';
import {NEW_ELEMENT} from './setDraft';

export const ELEMENT_FIELDS = ['width', 'height', 'bottomOffset'];

/**
 * The form's elements, the selection, and the reading controller. One trio of
 * inputs stays mounted and edits the selected element, so the meter never
 * loses the focus.
 */
export function useSetElements({form, ...controllerOptions}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {field} = useController({control: form.control, name: 'elements'});
  const [selectedIndex, setSelectedIndex] = useState(0);
  // Unlike `field.value`, this includes a value committed since the last render.
  const getElements = () => form.getValues('elements');

  function updateSelected(changes) {
    field.onChange(
      getElements().map((element, index) =>
        index === selectedIndex ? {...element, ...changes} : element,
      ),
    );
  }

  function commitReading(name, valueMm) {
    const previousMm = getElements()[selectedIndex][name];
    updateSelected({[name]: valueMm ?? NEW_ELEMENT[name]});
    // Keeps this `selectedIndex`, so Undo returns to the element of the reading.
    return function undoReading() {
      updateSelected({[name]: previousMm});
      setSelectedIndex(selectedIndex);
    };
  }

  const controller = useReadingController({
    ...controllerOptions,
    fields: ELEMENT_FIELDS,
    getValue: name => getElements()[selectedIndex][name],
    getLabel: name => t(`setEditor.fieldNames.${name}`),
    getKind: name => (name === 'bottomOffset' ? 'offset' : 'reading'),
    onCommit: commitReading,
  });

  // Pending text belongs to the element that was selected while it was typed.
  const afterCommit =
    action =>
    (...args) =>
      controller.commitPending() ? action(...args) : undefined;

  // Undo refers to elements by index, so it does not survive a new order.
  function rearrange(elements, nextIndex) {
    controller.clearHistory();
    field.onChange(elements);
    setSelectedIndex(nextIndex);
  }

  function addElement() {
    const elements = getElements();
    if (elements.length >= LIMITS.elementsPerSet) {
      showToast(describeValidation(t, 'tooManyElements'), {tone: 'warning'});
      return;
    }
    field.onChange([...elements, NEW_ELEMENT]);
    setSelectedIndex(elements.length);
    controller.focusField('width');
  }

  function moveSelected(step) {
    const elements = [...getElements()];
    const [element] = elements.splice(selectedIndex, 1);
    elements.splice(selectedIndex + step, 0, element);
    rearrange(elements, selectedIndex + step);
  }

  async function removeSelected() {
    const {width, height} = getElements()[selectedIndex];
    const isConfirmed =
      (width === null && height === null) ||
      (await confirm({
        title: t('setEditor.removeTitle', {number: selectedIndex + 1}),
        message: t('setEditor.removeMessage'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      rearrange(
        getElements().filter((_, index) => index !== selectedIndex),
        Math.max(0, selectedIndex - 1),
      );
    }
  }

  function alignTop() {
    const bottomOffset = getAlignedOffset(getElements(), selectedIndex);
    if (bottomOffset !== null) {
      updateSelected({bottomOffset});
    }
  }

  function focusMissingSize() {
    const elements = getElements();
    const index = elements.findIndex(element => !hasElementSize(element));
    if (index !== -1) {
      setSelectedIndex(index);
      controller.focusField(
        elements[index].width === null ? 'width' : 'height',
      );
    }
  }

  return {
    elements: field.value,
    selectedIndex,
    controller,
    selectElement: afterCommit(setSelectedIndex),
    addElement: afterCommit(addElement),
    moveSelected: afterCommit(moveSelected),
    removeSelected: afterCommit(removeSelected),
    alignTop: afterCommit(alignTop),
    changeKind: kind =>
      updateSelected(
        kind === 'fixed' ? {kind, ...normalizeOperation({})} : {kind},
      ),
    changeOperation: updateSelected,
    focusMissingSize,
  };
}
