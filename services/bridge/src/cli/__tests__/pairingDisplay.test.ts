import { stripVTControlCharacters } from 'node:util';

import { decodeQR } from 'qr/decode.js';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { formatPairingDisplay } from '../pairingDisplay';

const PAIRING_CODE = {
  addresses: ['192.168.1.20', 'studio-pc.local'],
  port: 47810,
  certificateSha256: '0123456789abcdef'.repeat(4),
  pin: '012345',
};

/** Draws the colored rows as a terminal does: each character is two white or black cells. */
function drawQrCode(display) {
  const rows = display
    .split('\n')
    .filter((line) => line.includes('\u001b['))
    .map((line) => [...stripVTControlCharacters(line)]);
  const cells = rows.flatMap((row) =>
    ['█▀', '█▄'].flatMap((whiteGlyphs) =>
      row.map((glyph) => (whiteGlyphs.includes(glyph) ? 255 : 0)),
    ),
  );
  const raw = { width: rows[0].length, height: rows.length * 2, channels: 1 };
  return sharp(Buffer.from(cells), { raw }).resize({ width: raw.width * 6, kernel: 'nearest' });
}

it.each(['black', 'white'])('draws a QR code that scans on a %s terminal', async (background) => {
  const { data, info } = await drawQrCode(formatPairingDisplay(PAIRING_CODE, 80))
    .extend({ top: 40, bottom: 40, left: 40, right: 40, background })
    .raw()
    .toBuffer({ resolveWithObject: true });

  const text = decodeQR({ data, width: info.width, height: info.height });

  expect(JSON.parse(text)).toEqual(PAIRING_CODE);
});

it.each([80, 120])('shows the details for manual entry in %i columns', (columnCount) => {
  expect(
    stripVTControlCharacters(formatPairingDisplay(PAIRING_CODE, columnCount)).replace(
      /[\s█▀▄]+/g,
      ' ',
    ),
  ).toContain(
    'Address 192.168.1.20 or studio-pc.local Port 47810 PIN 012345 Security code 0123 4567 89AB CDEF 0123',
  );
});
