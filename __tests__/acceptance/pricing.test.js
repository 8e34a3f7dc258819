import { screen } from '@testing-library/react-native';
import {
  blurField,
  dragSlider,
  getField,
  getTotalText,
  pressButton,
  typeText,
} from '../../test/actions';
import { buildCheckedJobData, buildPriceList } from '../../test/builders';
import {
  openJobRow,
  renderApp,
  renderCalculator,
  restartApp,
} from '../../test/render-app';
import { readStoredTable } from '../../test/stored-data';

it('check 1: a fresh install offers a price list and no new job', async () => {
  await renderApp();

  expect(screen.getByText('No jobs yet')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Create price list' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New job' })).toBeNull();
});

it('check 2: Save is blocked and names the missing turnaround tier', async () => {
  const libraries = await renderApp({
    priceList: buildPriceList({ turnaroundTiers: [] }),
  });
  await pressButton('Price list');
  await typeText('Setup fee per job', '25');

  await pressButton('Save');

  expect(
    screen.getByText('Add at least one turnaround tier to save.'),
  ).toBeOnTheScreen();
  expect(readStoredTable(libraries, 'priceList')[0].setupFee).toBe(10);
});

it('check 3: 1,000 copies cost 130.00', async () => {
  await renderApp({ priceList: buildPriceList() });
  await pressButton('New job');

  await typeText('Exact quantity', '1000');

  expect(getTotalText()).toBe('€130.00');
});

it('check 4: a 50% express tier costs 195.00 and its date skips the weekend', async () => {
  await renderCalculator();
  await pressButton(/^Turnaround/);

  await dragSlider('turnaround-slider', 0);

  expect(getTotalText()).toBe('€195.00');
  expect(screen.getByText('Monday 18 January')).toBeOnTheScreen();
});

it('check 5: a quantity of 250000 is clamped to 100,000 with a notice', async () => {
  await renderCalculator();

  await typeText('Exact quantity', '250000');
  await blurField('Exact quantity');

  expect(getField('Exact quantity')).toHaveDisplayValue('100000');
  expect(
    screen.getByText('Quantity set to 100,000, the largest run.'),
  ).toBeOnTheScreen();
  expect(getTotalText()).toBe('€12,010.00');
});

it('check 11: a job is created, saved and reopened without a network', async () => {
  const requestNetwork = jest.fn(() => {
    throw new Error('Network request failed');
  });
  Object.assign(global, {
    fetch: requestNetwork,
    XMLHttpRequest: requestNetwork,
    WebSocket: requestNetwork,
  });
  const libraries = await renderApp({ priceList: buildPriceList() });
  await pressButton('New job');
  await typeText('Job name', 'Open day');
  await typeText('Exact quantity', '500');
  await pressButton('Save');

  await restartApp(libraries);
  await openJobRow('Open day');

  expect(getTotalText()).toBe('€70.00');
  expect(requestNetwork).not.toHaveBeenCalled();
});

it('check 12: a job whose paper is deleted falls back to the first paper as a draft', async () => {
  await renderApp(buildCheckedJobData({ paperId: 'kraft', totalCached: 190 }));
  await pressButton('Price list');
  await pressButton(/^Kraft/);
  await pressButton('Delete');
  await pressButton('Delete paper');
  await pressButton('Save');
  await pressButton('Save anyway');

  await openJobRow();

  expect(
    screen.getByRole('button', { name: /^Paper: Silk 170/ }),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('job-status')).toHaveTextContent('Draft');
  expect(screen.getByText('Option removed, re-check')).toBeOnTheScreen();
});
