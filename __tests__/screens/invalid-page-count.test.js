import { screen } from '@testing-library/react-native';
import { getTotalText, pressButton } from '../../test/actions';
import { buildJobData } from '../../test/builders';
import { chooseImage, renderFitChecker } from '../../test/fit-checker';
import { renderCalculator } from '../../test/render-app';

const TEN_PAGE_DATA = buildJobData({
  foldStyle: 'saddle-stitch',
  pageCount: 10,
});

async function correctPageCount() {
  await pressButton('Correct page count');
  await pressButton('More pages');
  await pressButton('Done');
}

it('is corrected from the Calculator', async () => {
  await renderCalculator(TEN_PAGE_DATA);

  await correctPageCount();

  expect(getTotalText()).toBe('€370.00');
  expect(screen.queryByText('Correct page count')).toBeNull();
});

it.each([
  ['Compare', /^Compare options/, 'More copies'],
  ['the quote', 'Quote', 'Share quote'],
])('is corrected from %s', async (description, buttonName, expectedText) => {
  await renderCalculator(TEN_PAGE_DATA);
  await pressButton(buttonName);

  await correctPageCount();

  expect(screen.getByRole('button', { name: expectedText })).toBeOnTheScreen();
});

it('is corrected from the Fit checker, which keeps the chosen design', async () => {
  const libraries = await renderFitChecker(TEN_PAGE_DATA);
  await chooseImage(libraries, { widthPx: 1819, heightPx: 2551 });

  await correctPageCount();
  await pressButton('Attach to job');

  expect(screen.getByTestId('fit-status')).toHaveTextContent('Checked');
});
