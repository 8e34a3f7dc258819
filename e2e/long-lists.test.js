import { showScreenState } from './screen-states';
import { FLYER, FULL_LIST_JOB } from './screen-states/jobs';
import { launchFull } from './screen-states/steps';
import {
  getControl,
  pressButton,
  pressRadio,
  typeText,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('the group chips stay in reach far down a full price list', async ({
  page,
}) => {
  await showScreenState(page, { steps: [launchFull()] });
  await pressButton(page, 'Price list');

  await pressButton(page, 'Colour, 200');

  await expect(getControl(page, 'heading', 'Colour modes')).toBeInViewport();
  await expect(getControl(page, 'button', 'Papers, 200')).toBeInViewport();
});

test('the message about a full group shows whole', async ({ page }) => {
  await showScreenState(page, { steps: [launchFull()] });
  await pressButton(page, 'Price list');

  await pressButton(page, 'Add size');

  await expect(page.getByText('Delete one to add another.')).toBeInViewport({
    ratio: 1,
  });
});

test('a sheet opens with its selected row in view', async ({ page }) => {
  await showScreenState(page, { steps: FLYER });
  await pressButton(page, /^Compare options/);
  await pressButton(page, /^Needed by/);
  await pressRadio(page, /^Saturday 23 January/);

  await pressButton(page, /^Needed by/);

  await expect(
    getControl(page, 'radio', /^Saturday 23 January/),
  ).toBeInViewport({ ratio: 1 });
});

test('a search in a scrolled sheet shows its first match', async ({ page }) => {
  await showScreenState(page, { steps: FULL_LIST_JOB });
  await pressButton(page, /^Size:/);
  const firstMatch = getControl(page, 'radio', /^A4, /);
  await firstMatch.hover();
  await page.mouse.wheel(0, 3000);
  await expect(firstMatch).not.toBeInViewport();

  await typeText(page, 'Search', 'A4');

  await expect(firstMatch).toBeInViewport();
});
