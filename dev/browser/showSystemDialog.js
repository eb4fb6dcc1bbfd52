import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import './systemDialog.css';

/**
 * Shows `content` above the app, as the operating system would. Resolves the
 * `value` of the button that closed it, or '' after Escape.
 */
export function showSystemDialog({label, className, content}) {
  const dialog = document.createElement('dialog');
  dialog.className = `system-dialog ${className}`;
  dialog.ariaLabel = label;
  dialog.tabIndex = -1;
  document.body.append(dialog);
  const root = createRoot(dialog);
  flushSync(() => root.render(<form method="dialog">{content}</form>));
  dialog.showModal();
  // showModal() focuses the first button, which a meter's Enter would press.
  dialog.focus();

  return new Promise(resolve => {
    dialog.onclose = () => {
      root.unmount();
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
