import { showScreenState } from '../../e2e/screen-states/index.js';
import { captureStableFrame } from '../../e2e/support/stable-frame.js';

const STEP_TIMEOUT_MS = 60000;
// After a resize, Skia shows its previous picture until the scene renders again.
const REDRAW_DELAY_MS = 600;

/** Resolves to a handle of the top layer's scroll view, or of the body if none overflows. */
function findScrollView(page) {
  return page.evaluateHandle(() => {
    const topLayer = document.querySelector('[aria-modal]') ?? document;
    const scrollView = Array.from(topLayer.querySelectorAll('div')).findLast(
      element =>
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden="true"]'),
    );
    return scrollView ?? document.body;
  });
}

/** Scrolls down by most of the view's height, and resolves to whether it moved. */
function scrollDown(scrollView) {
  return scrollView.evaluate(element => {
    const previousTop = element.scrollTop;
    element.scrollTop += 0.9 * element.clientHeight;
    return element.scrollTop > previousTop;
  });
}

async function captureScrolledFrames(page) {
  const scrollView = await findScrollView(page);
  const initialTop = await scrollView.evaluate(element => element.scrollTop);
  const pngs = [];
  while (await scrollDown(scrollView)) {
    pngs.push(await captureStableFrame(page));
  }
  await scrollView.evaluate((element, top) => {
    element.scrollTop = top;
  }, initialTop);
  return pngs;
}

async function emulateDevice(page, session, { viewport, insets }) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(REDRAW_DELAY_MS);
}

/**
 * Takes a blank `page` to `state` once and resizes it to each of `devices`.
 * Resolves to an array of PNGs for each device, one for each scroll position.
 */
export async function captureState(page, state, devices) {
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  await emulateDevice(page, session, devices[0]);
  await showScreenState(page, state);
  const pngsByDevice = [];
  for (const device of devices) {
    await emulateDevice(page, session, device);
    pngsByDevice.push([
      await captureStableFrame(page),
      ...(state.isFullLength ? await captureScrolledFrames(page) : []),
    ]);
  }
  return pngsByDevice;
}
