import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { formatPngFileName } from '../../../src/domain/format/format-file-name';

test.each([
  ['Quote Harbour Nights', 'Quote-Harbour-Nights.png'],
  ['Quote Zoë’s café', 'Quote-Zoës-café.png'],
  ['Quote Łódź Straße', 'Quote-Łódź-Straße.png'],
  ['Quote 50% off #1?', 'Quote-50-off-1.png'],
  ['../../designs/a', 'designs-a.png'],
  ['Quote 夏祭り ❤️', 'Quote-夏祭り.png'],
  ['🎉', 'Quoin.png'],
])('"%s" becomes %s', (title, expected) => {
  expect(formatPngFileName(title)).toBe(expected);
});

const titles = fc.string({ unit: 'grapheme', maxLength: 400, size: 'max' });

test('any title gives a name of at most 255 bytes', () => {
  fc.assert(
    fc.property(titles, title => {
      expect(Buffer.byteLength(formatPngFileName(title))).toBeLessThanOrEqual(
        255,
      );
    }),
  );
});

test('any title gives a name without the punctuation of a path or URL', () => {
  fc.assert(
    fc.property(fc.oneof(titles, fc.string()), title => {
      expect(formatPngFileName(title)).toMatch(/^[^\s./\\:*?"<>|%#]+\.png$/);
    }),
  );
});
