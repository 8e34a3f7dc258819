import { showScreenState } from './screen-states';
import { EXTREME_JOB, FLYER } from './screen-states/jobs';
import { getControl, getTotal } from './support/actions';
import { expect, test } from './support/fixtures';

const getBox = (page, role, name) => getControl(page, role, name).boundingBox();

test.use({ viewport: { width: 320, height: 568 } });

test('a total in the billions shows in full', async ({ page }) => {
  await showScreenState(page, { steps: EXTREME_JOB });

  await expect(getTotal(page)).toHaveText('KWD 11,633,194,110.500');
  const overflowWidth = await getTotal(page).evaluate(
    element => element.scrollWidth - element.clientWidth,
  );
  expect(overflowWidth).toBe(0);
});

test('the five tools share one row', async ({ page }) => {
  await showScreenState(page, { steps: FLYER });

  const firstBox = await getBox(page, 'button', /^Material:/);
  const lastBox = await getBox(page, 'button', /^Fit check:/);
  expect(lastBox.y).toBe(firstBox.y);
});

test('a slider does not overlap its header', async ({ page }) => {
  await showScreenState(page, { steps: FLYER });

  const headerBox = await getBox(page, 'button', /^Paper:/);
  const sliderBox = await getBox(page, 'slider', 'Paper');
  expect(sliderBox.y).toBeGreaterThanOrEqual(headerBox.y + headerBox.height);
});

test('a tap on the label of a toggle row turns its switch on', async ({
  page,
}) => {
  await showScreenState(page, { steps: FLYER });

  // The row's touch target covers the label, so Playwright's hit check is skipped.
  await page.getByText('Spot UV').click({ force: true });

  await expect(getControl(page, 'switch', 'Spot UV')).toBeChecked();
});

test('widening the window keeps the text typed in the Calculator', async ({
  page,
}) => {
  await showScreenState(page, { steps: FLYER });
  const quantityField = getControl(page, 'textbox', 'Exact quantity');
  await quantityField.fill('2.5');

  await page.setViewportSize({ width: 1180, height: 820 });

  await expect(page.getByTestId('breakdown')).toBeInViewport();
  await expect(quantityField).toHaveValue('2.5');
});
