import fc from 'fast-check';
import { formatPngFileName } from '../../../src/domain/format/format-file-name';

test.each([
  ['Quote Harbour Nights', 'Quote-Harbour-Nights.png'],
  ['Quote Zoë’s café', 'Quote-Zoes-cafe.png'],
  ['Quote 50% off #1?', 'Quote-50-off-1.png'],
  ['../../designs/a', 'designs-a.png'],
  ['Quote 夏祭り 🎉', 'Quote.png'],
  ['夏祭り', 'Quoin.png'],
])('"%s" becomes %s', (title, expected) => {
  expect(formatPngFileName(title)).toBe(expected);
});

test('any title gives a short ASCII name', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', maxLength: 400, size: 'max' }),
      title => {
        expect(formatPngFileName(title)).toMatch(/^[A-Za-z0-9-]{1,60}\.png$/);
      },
    ),
  );
});
