import {AppError} from 'domain/AppError';
import {LIMITS} from 'domain/limits';

const MIME_BY_EXTENSION = new Map([
  ['pdf', 'application/pdf'],
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['heic', 'image/heic'],
  ['heif', 'image/heif'],
  ['webp', 'image/webp'],
  ['gif', 'image/gif'],
  ['tiff', 'image/tiff'],
  ['tif', 'image/tiff'],
  ['bmp', 'image/bmp'],
]);
const ACCEPTED_MIME = /^(application\/pdf|image\/[\w.+-]{1,64})$/;
const GENERIC_MIME = 'application/octet-stream';

function findExtension(mime) {
  return [...MIME_BY_EXTENSION].find(entry => entry[1] === mime)?.[0];
}

/** Cuts `name` to the limit, without leaving half of a surrogate pair. */
function truncateName(name) {
  return name.slice(0, LIMITS.shortTextLength).replace(/[\uD800-\uDBFF]$/, '');
}

/**
 * Returns `{name, mime, extension}` for a picked PDF or image, and throws for
 * another type. A provider may omit the name or the MIME type.
 */
export function identifyDocument({name, mimeType}) {
  const nameExtension = name?.toLowerCase().match(/\.(\w{1,8})$/)?.[1];
  const mime =
    mimeType && mimeType !== GENERIC_MIME
      ? mimeType.toLowerCase()
      : MIME_BY_EXTENSION.get(nameExtension);
  // The iOS viewer reads the type from the stored file's extension.
  const extension = findExtension(mime) ?? nameExtension;
  if (!mime || !extension || !ACCEPTED_MIME.test(mime)) {
    throw new AppError(
      'attachmentTypeRefused',
      `name ${name} with mimeType ${mimeType} is neither a PDF nor an image`,
    );
  }
  return {
    name: truncateName(name?.trim() || `attachment.${extension}`),
    mime,
    extension,
  };
}
