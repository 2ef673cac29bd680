export const IMAGE_HEADER_BYTE_COUNT = 12;

/** Each signature is Latin-1 text at the start of the file, in which `?` matches any byte. */
const SIGNATURES = {
  jpeg: ['\xff\xd8\xff'],
  png: ['\x89PNG\r\n\x1a\n'],
  webp: ['RIFF????WEBP'],
  gif: ['GIF87a', 'GIF89a'],
  avif: ['????ftypavi'],
  heic: ['????ftyphe', '????ftypmif1', '????ftypmsf1'],
  tiff: ['II*\0', 'MM\0*'],
  bmp: ['BM????\0\0\0\0'],
};

type DetectedFormat = keyof typeof SIGNATURES;

/** Recognizes the importable formats, and common others so that a refusal can name them. */
export function detectImageFormat(header: Uint8Array): DetectedFormat | undefined {
  const matchesHeader = (signature: string) =>
    Array.from(signature).every(
      (character, index) => character === '?' || character.charCodeAt(0) === header[index],
    );
  return (Object.keys(SIGNATURES) as DetectedFormat[]).find((format) =>
    SIGNATURES[format].some(matchesHeader),
  );
}
