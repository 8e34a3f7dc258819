const { NumberFormat } = Intl;

function loadSeparators(locale) {
  jest.resetModules();
  const formatSpy = jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(() => new NumberFormat(locale));
  const {
    DEVICE_SEPARATORS,
  } = require('../../../src/domain/format/device-locale');
  formatSpy.mockRestore();
  return DEVICE_SEPARATORS;
}

it.each([
  ['en-US', ',', '.'],
  ['de-DE', '.', ','],
  ['fr-FR', '\u202F', ','],
  ['ar-EG', ',', '.'],
  ['en-US-u-va-posix', '', '.'],
])('reads the separators of %s', (locale, groupSeparator, decimalSeparator) => {
  expect(loadSeparators(locale)).toEqual({ groupSeparator, decimalSeparator });
});
