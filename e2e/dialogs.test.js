import { showScreenState } from './screen-states';
import { launchDemo } from './screen-states/steps';
import { pressButton, typeText } from './support/actions';
import { expect, test } from './support/fixtures';

test('a dialog that follows another stays in the same Modal', async ({
  page,
}) => {
  await showScreenState(page, { steps: [launchDemo()] });
  await pressButton(page, 'Settings');
  await typeText(page, 'Bleed', '5');
  await pressButton(page, 'Back');
  const modal = await page.getByRole('dialog').elementHandle();

  await page
    .getByTestId('dialog')
    .getByRole('button', { name: 'Save' })
    .click();

  await expect(page.getByText('Return 2 jobs to draft?')).toBeVisible();
  expect(await modal.evaluate(element => element.isConnected)).toBe(true);
});
