import {
  appendSuffix,
  parseHexColor,
  parseLabel,
  parseText,
} from '../../../src/domain/format/parse-text';

describe('parseLabel', () => {
  it('trims and collapses white space', () => {
    expect(parseLabel('  Silk \u00A0170\n', [])).toEqual({ value: 'Silk 170' });
  });

  it('rejects a blank label', () => {
    expect(parseLabel('  ', []).error.code).toBe('empty-label');
  });

  it('rejects a label that differs from another only by case', () => {
    expect(parseLabel(' kraft', ['Kraft']).error).toEqual({
      code: 'duplicate-label',
      label: 'Kraft',
    });
  });

  it('accepts 40 characters', () => {
    expect(parseLabel('x'.repeat(40), []).value).toHaveLength(40);
  });

  it('rejects 41 characters', () => {
    expect(parseLabel('x'.repeat(41), []).error).toEqual({
      code: 'too-long',
      length: 41,
      maxLength: 40,
    });
  });
});

it('counts a surrogate pair as one character', () => {
  expect(parseText('🎉🎉', 2)).toEqual({ value: '🎉🎉' });
});

describe('parseHexColor', () => {
  it.each([
    ['#f7f0df', '#F7F0DF'],
    [' F7F0DF ', '#F7F0DF'],
    ['#fed', '#FFEEDD'],
  ])('reads %j as %s', (text, value) => {
    expect(parseHexColor(text)).toEqual({ value });
  });

  it.each(['', 'cream', '#12345'])('rejects %j', text => {
    expect(parseHexColor(text).error.code).toBe('not-a-color');
  });
});

it('shortens text so that its suffix fits', () => {
  expect(appendSuffix('Harbour Nights', ' (2)', 12)).toBe('Harbour (2)');
});
