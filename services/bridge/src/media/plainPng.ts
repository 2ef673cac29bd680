const SIGNATURE = '\x89PNG\r\n\x1a\n';
const BIT_DEPTH_OFFSET = 24;
const COLOR_TYPE_OFFSET = 25;
const RGB_COLOR_TYPES = [2, 6];
// The length and the type precede the data of a chunk, and the CRC follows it.
const CHUNK_OVERHEAD_BYTES = 12;
// `pHYs` is the pixel density, which sharp also writes.
const PLAIN_CHUNK_TYPES = ['IHDR', 'pHYs', 'IDAT'];

/** True for an 8-bit RGB or RGBA PNG with no metadata, no color profile and no trailing bytes. */
export function isPlainPng(bytes: Buffer): boolean {
  const readChunkType = (offset: number) => bytes.toString('latin1', offset + 4, offset + 8);
  let offset = SIGNATURE.length;
  while (PLAIN_CHUNK_TYPES.includes(readChunkType(offset))) {
    offset += CHUNK_OVERHEAD_BYTES + bytes.readUInt32BE(offset);
  }
  return (
    bytes.toString('latin1', 0, SIGNATURE.length) === SIGNATURE &&
    bytes[BIT_DEPTH_OFFSET] === 8 &&
    RGB_COLOR_TYPES.includes(bytes[COLOR_TYPE_OFFSET] ?? 0) &&
    readChunkType(offset) === 'IEND' &&
    offset + CHUNK_OVERHEAD_BYTES === bytes.length
  );
}
