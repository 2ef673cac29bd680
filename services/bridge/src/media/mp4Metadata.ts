const HEADER_SIZE_BYTES = 8;
const EXTENDED_HEADER_SIZE_BYTES = 16;
const CONTAINER_BOX_TYPES = ['moov', 'trak'];
// XMP is stored in a `uuid` box.
const METADATA_BOX_TYPES = ['udta', 'meta', 'uuid'];

/** Overwrites each metadata box with an empty `free` box of equal size, so that no offset moves. */
export function clearMp4Metadata(bytes: Buffer): void {
  let remainder = bytes;
  while (remainder.length >= HEADER_SIZE_BYTES) {
    const { type, headerSize, boxSize } = readBoxHeader(remainder);
    const payload = remainder.subarray(headerSize, boxSize);
    if (CONTAINER_BOX_TYPES.includes(type)) clearMp4Metadata(payload);
    if (METADATA_BOX_TYPES.includes(type)) {
      remainder.write('free', 4, 'latin1');
      payload.fill(0);
    }
    remainder = remainder.subarray(Math.max(headerSize, boxSize));
  }
}

// A size of 1 means that a 64-bit size follows the type. A size of 0 means "to the end".
function readBoxHeader(bytes: Buffer) {
  const size = bytes.readUInt32BE(0);
  const type = bytes.toString('latin1', 4, HEADER_SIZE_BYTES);
  if (size === 1 && bytes.length >= EXTENDED_HEADER_SIZE_BYTES) {
    const boxSize = Number(bytes.readBigUInt64BE(HEADER_SIZE_BYTES));
    return { type, headerSize: EXTENDED_HEADER_SIZE_BYTES, boxSize };
  }
  return { type, headerSize: HEADER_SIZE_BYTES, boxSize: size || bytes.length };
}
