import AxeBuilder from '@axe-core/playwright';
import { SCREEN_STATES, showScreenState } from './screen-states';
import { expect, test } from './support/fixtures';
import { captureStableFrame } from './support/stable-frame';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const MIN_TARGET_SIDE = 44;
// A switch is left out, because its whole row is the target.
const TARGET_SELECTOR =
  'button, input:not([role=switch]), [role=radio], [role=checkbox], [role=slider]';

/** Resolves to the names of the visible controls under 44 pt in width or height. */
function listSmallTargets(page) {
  return page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSide) =>
        elements
          .filter(
            element =>
              Math.min(element.offsetWidth, element.offsetHeight) < minSide,
          )
          .map(element => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIDE,
    );
}

test.describe.configure({ mode: 'parallel' });

for (const state of SCREEN_STATES) {
  test(`${state.name} has no detectable accessibility fault`, async ({
    page,
  }) => {
    await showScreenState(page, state);
    // A covered screen keeps its focusable controls until the transition ends.
    await expect(
      page
        .getByRole('banner', { includeHidden: true })
        .filter({ visible: true }),
    ).toHaveCount(1);
    // A screen that is still fading in has less contrast.
    await captureStableFrame(page);

    const { violations } = await new AxeBuilder({ page })
      .withTags(WCAG_TAGS)
      .analyze();

    expect(violations).toEqual([]);
    expect(await listSmallTargets(page)).toEqual([]);
  });
}
