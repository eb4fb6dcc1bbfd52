import {createContext, useContext} from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive})`,
 * which resolves to true only when the user confirms. A `cancelLabel` of `null`
 * leaves one button.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
