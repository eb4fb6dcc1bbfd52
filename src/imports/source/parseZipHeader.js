// Field offsets: PKWARE's APPNOTE.TXT, sections 4.3.12, 4.5.3 and 4.6.9.
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {createDataView, getUint64} from './readBytes';
import {createZipDamagedError} from './zipDirectory';

const SIGNATURE = 0x02014b50;
const FIXED_BYTES = 46;
const ZIP64_FIELD_ID = 0x0001;
const UNICODE_NAME_FIELD_ID = 0x7075;
const ZIP64_PLACEHOLDER = 0xffffffff;
// In the order in which the ZIP64 field holds them.
const ZIP64_KEYS = ['byteCount', 'compressedByteCount', 'localHeaderPosition'];
// The characters of bytes 128 to 255.
const CODE_PAGE_437 =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

const utf8Decoder = new TextDecoder('utf-8', {fatal: true});

// macOS writes UTF-8 without setting the flag for it, so the bytes decide.
function decodeName(bytes) {
  try {
    return utf8Decoder.decode(bytes);
  } catch {
    return Array.from(bytes, byte =>
      byte < 128 ? String.fromCharCode(byte) : CODE_PAGE_437[byte - 128],
    ).join('');
  }
}

function parseExtraFields(bytes) {
  const view = createDataView(bytes);
  const fieldsById = new Map();
  let index = 0;
  while (index + 4 <= bytes.length) {
    const endIndex = index + 4 + view.getUint16(index + 2, true);
    const id = view.getUint16(index, true);
    fieldsById.set(id, bytes.subarray(index + 4, endIndex));
    index = endIndex;
  }
  return fieldsById;
}

/** Returns the 64-bit value for each key of `sizes` that holds the placeholder. */
function parseZip64Sizes(sizes, field = new Uint8Array(0)) {
  const keys = ZIP64_KEYS.filter(key => sizes[key] === ZIP64_PLACEHOLDER);
  if (field.length < keys.length * 8) {
    throw createZipDamagedError(`The ZIP64 field lacks ${keys.join(', ')}`);
  }
  const view = createDataView(field);
  return Object.fromEntries(
    keys.map((key, index) => [key, getUint64(view, index * 8)]),
  );
}

/**
 * Parses the central directory header at the start of `bytes`. Returns null if
 * `bytes` ends inside it.
 */
export function parseZipHeader(bytes) {
  if (bytes.length < FIXED_BYTES) {
    return null;
  }
  const view = createDataView(bytes);
  if (view.getUint32(0, true) !== SIGNATURE) {
    throw createZipDamagedError('A central directory header has no signature');
  }
  const nameEnd = FIXED_BYTES + view.getUint16(28, true);
  const extraFieldsEnd = nameEnd + view.getUint16(30, true);
  const headerByteCount = extraFieldsEnd + view.getUint16(32, true);
  if (bytes.length < headerByteCount) {
    return null;
  }

  const fieldsById = parseExtraFields(bytes.subarray(nameEnd, extraFieldsEnd));
  // In this field, a version byte and a CRC precede the name.
  const unicodeName = fieldsById.get(UNICODE_NAME_FIELD_ID)?.subarray(5);
  const sizes = {
    compressedByteCount: view.getUint32(20, true),
    byteCount: view.getUint32(24, true),
    localHeaderPosition: view.getUint32(42, true),
  };
  return {
    headerByteCount,
    name: decodeName(unicodeName ?? bytes.subarray(FIXED_BYTES, nameEnd)),
    // Bit 0 of the flags.
    isEncrypted: view.getUint16(8, true) % 2 === 1,
    compressionMethod: view.getUint16(10, true),
    crc: view.getInt32(16, true),
    ...sizes,
    ...parseZip64Sizes(sizes, fieldsById.get(ZIP64_FIELD_ID)),
  };
}
