import {decodeBase64, encodeBase64} from '../fakes/encoding';

const PAGE_SIZE = 4096;

const getPage = (bytes, offset) => bytes.subarray(offset, offset + PAGE_SIZE);

const arePagesEqual = (first, second) =>
  first.length === second.length &&
  first.every((byte, index) => byte === second[index]);

/** Returns a JSON patch that turns any one of `baseFiles` into `bytes`. */
export function createPatch(bytes, baseFiles) {
  const pages = [];
  for (let offset = 0; offset < bytes.length; offset += PAGE_SIZE) {
    const page = getPage(bytes, offset);
    if (baseFiles.some(base => !arePagesEqual(page, getPage(base, offset)))) {
      pages.push({offset, base64: encodeBase64(page)});
    }
  }
  return JSON.stringify({length: bytes.length, pages});
}

export function applyPatch(baseFile, patch) {
  const {length, pages} = JSON.parse(patch);
  const bytes = new Uint8Array(length);
  bytes.set(baseFile.subarray(0, length));
  pages.forEach(({offset, base64}) => bytes.set(decodeBase64(base64), offset));
  return bytes;
}
