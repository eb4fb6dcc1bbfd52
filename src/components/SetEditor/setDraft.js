import {z} from 'zod';
import {getNextLabel} from 'domain/openingLabels';
import {windowSetSchema} from 'domain/schemas';

/** An `openingId` of null stands for an opening that Save creates. */
export const setFormSchema = windowSetSchema.extend({
  openingId: z.string().nullable(),
});

// The sizes start empty: a prefilled size could be ordered without being measured.
export const NEW_ELEMENT = {
  kind: 'fixed',
  width: null,
  height: null,
  bottomOffset: 0,
  operation: null,
  hingeSide: null,
  direction: null,
};

export function createFormValues({t, openings, openingId, windowSet}) {
  const setCount = openings.filter(opening => opening.windowSet).length;
  return {
    name: windowSet?.name ?? t('setEditor.defaultName', {number: setCount + 1}),
    layout: 'horizontal',
    openingId,
    elements: windowSet?.elements ?? [NEW_ELEMENT],
  };
}

/** The opening to create for a set with these `elements`. */
export function createNewOpening(openings, elements) {
  const hasDoor = elements.some(element => element.kind === 'door');
  const type = hasDoor ? 'balconyDoor' : 'window';
  const previous = openings.at(-1);
  return {
    type,
    label: getNextLabel(
      openings.map(opening => opening.label),
      type,
    ),
    room: previous?.room ?? null,
    floor: previous?.floor ?? null,
  };
}
