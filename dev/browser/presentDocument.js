import {showSystemDialog} from './showSystemDialog';

/** Resolves at presentation, not at dismissal, as the native viewer does. */
export async function presentDocument({mimeType, title, bytes}) {
  const isImage = mimeType.startsWith('image/');
  // The frame shares the preview's origin, so it must never parse HTML.
  const type = isImage ? mimeType : 'application/pdf';
  const uri = URL.createObjectURL(new Blob([bytes], {type}));
  showSystemDialog({
    label: 'Document viewer',
    className: 'system-viewer',
    content: (
      <>
        <header>
          <strong>{title}</strong>
          <button>Close viewer</button>
        </header>
        {isImage ? (
          <img src={uri} alt={title} />
        ) : (
          <iframe src={`${uri}#toolbar=0&view=FitH`} title={title} />
        )}
      </>
    ),
  }).then(() => URL.revokeObjectURL(uri));
}
