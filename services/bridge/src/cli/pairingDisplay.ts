import { formatPairingCode, formatSecurityCode, type PairingCode } from '@nearbrush/protocol';
import { encodeQR } from 'qr';

// `qr` draws the light modules as text. Terminal themes redefine colors 0 to 15 only, so white
// (231) on black (16) keeps the polarity and the contrast on any background.
const WHITE_ON_BLACK = '\u001b[38;5;231;48;5;16m';
const RESET_COLORS = '\u001b[0m';

/** Puts the details beside the QR code where they fit, since the code alone fills most windows. */
export function formatPairingDisplay(
  pairingCode: PairingCode,
  columnCount = process.stdout.columns,
): string {
  const { addresses, port, pin, certificateSha256 } = pairingCode;
  const [address = 'none: connect to a network', ...otherAddresses] = addresses;
  const detailLines = [
    'Scan the code with Nearbrush.',
    'If it is cut off, enlarge this window.',
    '',
    'Or enter these details on your phone,',
    'and compare the security code:',
    '',
    `Address        ${address}`,
    ...otherAddresses.map((otherAddress) => `            or ${otherAddress}`),
    `Port           ${port}`,
    `PIN            ${pin}`,
    `Security code  ${formatSecurityCode(certificateSha256)}`,
  ].map((line) => line && `  ${line}`);

  const qrRows = encodeQR(formatPairingCode(pairingCode), 'ascii', { ecc: 'low' })
    .split('\n')
    .filter(Boolean);
  const coloredRows = qrRows.map((row) => WHITE_ON_BLACK + row + RESET_COLORS);
  const fitsSideBySide = getMaxLength(qrRows) + getMaxLength(detailLines) < columnCount;
  if (!fitsSideBySide) return [...coloredRows, ...detailLines].join('\n');

  const rowOffset = qrRows.length - detailLines.length - 1;
  return coloredRows.map((row, index) => row + (detailLines[index - rowOffset] ?? '')).join('\n');
}

function getMaxLength(lines: string[]): number {
  return Math.max(...lines.map((line) => line.length));
}
