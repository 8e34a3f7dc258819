import { readText } from './project-files';

test.each([
  ['description.txt', 4000],
  ['ios/name.txt', 30],
  ['ios/subtitle.txt', 30],
  ['ios/keywords.txt', 100],
  ['ios/promotional-text.txt', 170],
  ['ios/release-notes.txt', 4000],
  ['ios/review-notes.txt', 4000],
  ['android/title.txt', 30],
  ['android/short-description.txt', 80],
  ['android/release-notes.txt', 500],
])('store/%s is within the limit of %i characters', (path, maxLength) => {
  expect(readText(`store/${path}`).trim().length).toBeLessThanOrEqual(
    maxLength,
  );
});
