import JSZip from 'jszip';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
// The offset of each field in an entry's local and central header.
export const HEADER_FIELDS = {
  flags: {local: 6, central: 8, byteCount: 2},
  method: {local: 8, central: 10, byteCount: 2},
  uncompressedSize: {local: 22, central: 24, byteCount: 4},
};

/** Resolves to an object from entry name to Buffer. */
export async function unpackZip(bytes) {
  const archive = await JSZip.loadAsync(bytes, {checkCRC32: true});
  const files = {};
  for (const entry of Object.values(archive.files)) {
    files[entry.name] = await entry.async('nodebuffer');
  }
  return files;
}

/** `options` are JSZip's. It adds directory entries, as desktop tools do. */
export function packZip(files, options = {}) {
  const archive = new JSZip();
  Object.entries(files).forEach(([name, content]) =>
    archive.file(name, content),
  );
  return archive.generateAsync({type: 'nodebuffer', ...options});
}

export function renameEntries(files, getName) {
  return Object.fromEntries(
    Object.entries(files).map(([name, content]) => [getName(name), content]),
  );
}

export const findEntryName = (files, extension) =>
  Object.keys(files).find(name => name.endsWith(extension));

/** Returns a copy of the ZIP with `field` set to `value` in both headers of an entry. */
export function patchHeaders(zipBytes, entryName, field, value) {
  const bytes = Buffer.from(zipBytes);
  const centralOffset = bytes.lastIndexOf(
    CENTRAL_HEADER_SIGNATURE,
    bytes.lastIndexOf(entryName),
  );
  const localOffset = bytes.readUInt32LE(centralOffset + 42);
  bytes.writeUIntLE(value, centralOffset + field.central, field.byteCount);
  bytes.writeUIntLE(value, localOffset + field.local, field.byteCount);
  return bytes;
}
