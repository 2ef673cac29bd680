import { formatPairingCode, formatSecurityCode, type PairingCode } from '@nearbrush/protocol';
import { encodeQR } from 'qr';

// `qr` draws the light modules as text. Terminal themes redefine colors 0 to 15 only, so white
// (231) on black (16) keeps the polarity and the contrast on any background.
const WHITE_ON_BLACK = '\u001b[38;5;231;48;5;16m';
const RESET_COLORS = '\u001b[0m';

export function formatPairingDisplay(pairingCode: PairingCode): string {
  const { addresses, port, pin, certificateSha256 } = pairingCode;
  const [address = 'none: connect this computer to a network', ...otherAddresses] = addresses;
  const qrRows = encodeQR(formatPairingCode(pairingCode), 'ascii', { ecc: 'low' })
    .split('\n')
    .filter(Boolean);

  return [
    'Open Nearbrush on your phone and scan this code:',
    '',
    ...qrRows.map((row) => `  ${WHITE_ON_BLACK}${row}${RESET_COLORS}`),
    '',
    'Or enter these details, and check that the security code matches:',
    '',
    `  Address        ${address}`,
    ...otherAddresses.map((otherAddress) => `                 or ${otherAddress}`),
    `  Port           ${port}`,
    `  PIN            ${pin}`,
    `  Security code  ${formatSecurityCode(certificateSha256)}`,
  ].join('\n');
}
