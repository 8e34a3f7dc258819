import {
  filterByQuery,
  normalizeSearchText,
} from '../../../src/domain/format/search-text';

const NAMES = [
  'Café menu',
  'Sale (50%) *new*',
  'Baker’s card',
  '春のチラシ',
  'Łódź Straße Ørsted',
];

it.each([
  ['CAFE', ['Café menu']],
  [' menu  café ', ['Café menu']],
  ['(50%', ['Sale (50%) *new*']],
  ['.*', []],
  ["baker's", ['Baker’s card']],
  ['チラシ', ['春のチラシ']],
  ['lodz strasse orsted', ['Łódź Straße Ørsted']],
  ['', NAMES],
])('finds the names that contain %j', (query, expected) => {
  expect(filterByQuery(NAMES, query, normalizeSearchText)).toEqual(expected);
});
