import { screen } from '@testing-library/react-native';
import { INK_LEVELS } from '../../../src/domain/ink/ink-tiers';
import { COATING_LABELS } from '../../../src/strings/options';
import {
  dragSlider,
  getTotalText,
  pressButton,
  tapSlider,
} from '../../../test/actions';
import { buildJobData } from '../../../test/builders';
import { renderCalculator } from '../../../test/render-app';

async function renderInkScreen(data) {
  await renderCalculator(data);
  await pressButton(/^Ink:/);
}

test('the other levels show their totals before they are chosen', async () => {
  await renderInkScreen();

  expect(screen.getByText('€142.00')).toBeOnTheScreen();
  expect(screen.getByText('€160.00')).toBeOnTheScreen();
});

test('moving the slider reprices the job', async () => {
  await renderInkScreen();

  await dragSlider('ink-slider', 1);

  expect(getTotalText()).toBe('€160.00');
});

test('the surcharge shows as a percentage and as money', async () => {
  await renderInkScreen(buildJobData({ inkLevel: 'medium' }));

  expect(screen.getByText('10% ink surcharge')).toBeOnTheScreen();
  expect(screen.getByTestId('surcharge-amount')).toHaveTextContent('+€12.00');
});

test('the Calculator shows the chosen level', async () => {
  await renderInkScreen();
  await tapSlider('ink-slider', 0.5);

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Ink: Medium' })).toBeOnTheScreen();
});

test('a level without a tier has its default coverage and no surcharge', async () => {
  const data = buildJobData();
  data.priceList.inkTiers = [];
  await renderInkScreen(data);

  await dragSlider('ink-slider', 1);

  expect(screen.getByText('Up to 85% coverage')).toBeOnTheScreen();
  expect(screen.getByText('No ink surcharge')).toBeOnTheScreen();
});

test('the swatch describes its coverage and paper', async () => {
  await renderInkScreen(buildJobData({ inkLevel: 'medium', paperId: 'kraft' }));

  expect(
    screen.getByLabelText('Magnified print dots at 55% coverage on Kraft'),
  ).toBeOnTheScreen();
});

test('heavy coverage on uncoated paper carries a warning', async () => {
  await renderInkScreen(buildJobData({ paperId: 'kraft' }));

  await dragSlider('ink-slider', 1);

  expect(screen.getByText(/may look dull and dry slowly/)).toBeOnTheScreen();
});

test.each(Object.keys(COATING_LABELS))(
  '%s paper has a note for every level',
  async coating => {
    const data = buildJobData();
    data.priceList.papers[0].coating = coating;
    await renderInkScreen(data);

    for (const [index, level] of INK_LEVELS.entries()) {
      await tapSlider('ink-slider', index / 2);

      expect(
        screen.getByText(new RegExp(`${level} coverage`, 'i')),
      ).toHaveTextContent(new RegExp(`${coating} paper`, 'i'));
    }
  },
);
