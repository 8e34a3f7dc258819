import { jobStrings } from '../../src/strings/job';

it.each([
  ['A5', 'flyer', 'A5 flyer'],
  ['A5', 'custom', 'A5 job'],
  ['Postcard', 'flyer', 'Postcard'],
  ['Business card', 'custom', 'Business card'],
  ['A2 Poster', 'poster', 'A2 Poster'],
])('names size "%s" of type %s "%s"', (label, productType, expected) => {
  expect(jobStrings.getDefaultName({ label }, productType)).toBe(expected);
});
