// The position of the local header's offset within a directory record.
const ENTRY_OFFSET_POSITION = 42;
const END_RECORD_SIGNATURE = 'PK\x05\x06';

function encodeLittleEndian(value, byteCount) {
  const bytes = Array.from(
    {length: byteCount},
    (_, index) => Math.floor(value / 256 ** index) % 256,
  );
  return String.fromCharCode(...bytes);
}

const sumLengths = chunks =>
  chunks.reduce((sum, chunk) => sum + chunk.length, 0);

/** Collects the index at the end of a ZIP whose entries are written in order. */
export function createCentralDirectory() {
  const records = [];
  let entryOffset = 0;

  return {
    /** Takes encodeEntry's result, whose record still has the offset 0. */
    addEntry({chunks, directoryRecord}) {
      const parts = [
        directoryRecord.slice(0, ENTRY_OFFSET_POSITION),
        encodeLittleEndian(entryOffset, 4),
        directoryRecord.slice(ENTRY_OFFSET_POSITION + 4),
      ];
      records.push(parts.join(''));
      entryOffset += sumLengths(chunks);
    },

    /** Returns the binary strings that follow the last entry. */
    getChunks() {
      const endRecord = [
        END_RECORD_SIGNATURE,
        encodeLittleEndian(0, 4), // Disk numbers
        encodeLittleEndian(records.length, 2), // Entries on this disk
        encodeLittleEndian(records.length, 2), // Entries in all
        encodeLittleEndian(sumLengths(records), 4), // Directory size
        encodeLittleEndian(entryOffset, 4), // Directory offset
        encodeLittleEndian(0, 2), // Comment length
      ].join('');
      return [...records, endRecord];
    },
  };
}
