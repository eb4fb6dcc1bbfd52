import {AppError} from 'domain/AppError';
import {ATTACHMENT_MIME_PATTERN} from 'domain/enums';
import {LIMITS} from 'domain/limits';
import {truncateToLength} from 'domain/truncateToLength';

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
const GENERIC_MIME = 'application/octet-stream';

function findExtension(mime) {
  return [...MIME_BY_EXTENSION].find(
    ([, knownMime]) => knownMime === mime,
  )?.[0];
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
  if (!mime || !extension || !ATTACHMENT_MIME_PATTERN.test(mime)) {
    throw new AppError(
      'attachmentTypeRefused',
      `name ${name} with mimeType ${mimeType} is neither a PDF nor an image`,
    );
  }
  return {
    name: truncateToLength(
      name?.trim() || `attachment.${extension}`,
      LIMITS.shortTextLength,
    ),
    mime,
    extension,
  };
}
