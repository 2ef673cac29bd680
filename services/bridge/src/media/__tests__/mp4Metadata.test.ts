import fc from 'fast-check';
import { expect, it } from 'vitest';

import { clearMp4Metadata } from '../mp4Metadata';

function createBox(type, ...children) {
  const box = Buffer.concat([Buffer.alloc(4), type, ...children].map((part) => Buffer.from(part)));
  box.writeUInt32BE(box.length);
  return box;
}

function createExtendedBox(type, payload) {
  const box = createBox(type, Buffer.alloc(8), payload);
  box.writeUInt32BE(1);
  box.writeBigUInt64BE(BigInt(box.length), 8);
  return box;
}

function createMovie(metadataBox) {
  return Buffer.concat([
    createBox('ftyp', 'isom'),
    createExtendedBox('mdat', createBox('udta', 'sample data that resembles a box')),
    createBox('moov', createBox('trak', createBox('mdia', 'tables'), metadataBox), metadataBox),
    metadataBox,
  ]);
}

it.each(['udta', 'meta', 'uuid'])('clears each %s box and changes nothing else', (type) => {
  const bytes = createMovie(createBox(type, 'prompt'));
  clearMp4Metadata(bytes);
  expect(bytes).toEqual(createMovie(createBox('free', Buffer.alloc(6))));
});

it('clears a box of size 0 to the end of the file', () => {
  const bytes = createBox('udta', 'prompt').fill(0, 0, 4);
  clearMp4Metadata(bytes);
  expect(bytes.includes('prompt')).toBe(false);
});

it('terminates without an error on malformed sizes', () => {
  const boxes = fc
    .tuple(fc.constantFrom('moov', 'udta', 'mdat'), fc.uint8Array(), fc.nat(40))
    .map(([type, payload, size]) => createBox(type, payload).fill(size, 3, 4));
  fc.assert(
    fc.property(fc.array(boxes), (parts) => {
      expect(() => clearMp4Metadata(Buffer.concat(parts))).not.toThrow();
    }),
  );
});
