import {showSystemDialog} from './showSystemDialog';

const REVOKE_DELAY_MS = 60_000;

function downloadFile({name, mimeType, bytes}) {
  const href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(href), REVOKE_DELAY_MS);
}

function formatFileSize(byteCount) {
  return byteCount < 1e6
    ? `${Math.ceil(byteCount / 1e3)} KB`
    : `${(byteCount / 1e6).toFixed(1)} MB`;
}

export async function presentShareSheet(file) {
  const choice = await showSystemDialog({
    label: 'Share sheet',
    className: 'system-sheet',
    content: (
      <>
        <header>
          <span className="system-file-type" aria-hidden>
            {file.name.split('.').pop()}
          </span>
          <div>
            <strong>{file.name}</strong>
            <small>{formatFileSize(file.bytes.length)}</small>
          </div>
        </header>
        <button value="completed" className="system-primary">
          Complete share
        </button>
        <button value="unknown">Send with unknown result (Android)</button>
        <button value="cancelled">Cancel share</button>
      </>
    ),
  });
  const result = choice || 'cancelled';
  if (result !== 'cancelled') {
    downloadFile(file);
  }
  return result;
}
