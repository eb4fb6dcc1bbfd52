const START_OF_IMAGE = 0xffd8;
const END_OF_IMAGE = 0xffd9;
const START_OF_FRAME = 0xffc0;
const HUFFMAN_TABLE = 0xffc4;
const START_OF_SCAN = 0xffda;
const QUANTIZATION_TABLE = 0xffdb;

const encodeUint16 = value => [Math.floor(value / 256), value % 256];

const encodeSegment = (marker, payload) => [
  ...encodeUint16(marker),
  ...encodeUint16(payload.length + 2),
  ...payload,
];

// One code of length 1 for symbol 0: "same DC value" or "end of block".
const encodeHuffmanTable = tableId =>
  encodeSegment(HUFFMAN_TABLE, [tableId, 1, ...Array(15).fill(0), 0]);

/**
 * Returns the bytes of a valid, uniformly grey JPEG. Each 8 x 8 block takes
 * two zero bits, so even a camera-sized image needs no encoder.
 */
export function createTestJpeg({width = 8, height = 6} = {}) {
  const size = [...encodeUint16(height), ...encodeUint16(width)];
  const header = [
    ...encodeUint16(START_OF_IMAGE),
    ...encodeSegment(QUANTIZATION_TABLE, [0, ...Array(64).fill(1)]),
    ...encodeSegment(START_OF_FRAME, [8, ...size, 1, 1, 0x11, 0]),
    ...encodeHuffmanTable(0x00),
    ...encodeHuffmanTable(0x10),
    ...encodeSegment(START_OF_SCAN, [1, 1, 0, 0, 63, 0]),
  ];
  const blockCount = Math.ceil(width / 8) * Math.ceil(height / 8);
  const bytes = new Uint8Array(header.length + Math.ceil(blockCount / 4) + 2);
  bytes.set(header);
  bytes.set(encodeUint16(END_OF_IMAGE), bytes.length - 2);
  return bytes;
}

/** Returns `{width, height}` of a baseline JPEG; throws for other bytes. */
export function readJpegSize(bytes) {
  const readUint16 = offset => bytes[offset] * 256 + bytes[offset + 1];
  let offset = readUint16(0) === START_OF_IMAGE ? 2 : bytes.length;
  while (offset + 8 < bytes.length) {
    if (readUint16(offset) === START_OF_FRAME) {
      return {height: readUint16(offset + 5), width: readUint16(offset + 7)};
    }
    offset += 2 + readUint16(offset + 2);
  }
  throw new Error('bytes is not a baseline JPEG');
}
