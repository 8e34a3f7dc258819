const FRAME_INTERVAL_MS = 150;
const MAX_FRAME_COUNT = 20;

/** Resolves to the first screenshot that equals the one before it. */
async function captureStableFrame(page) {
  let previousPng = await page.screenshot({ animations: 'disabled' });
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const png = await page.screenshot({ animations: 'disabled' });
    if (png.equals(previousPng)) {
      return png;
    }
    previousPng = png;
  }
  throw new Error(`The page still changes after ${MAX_FRAME_COUNT} frames`);
}

module.exports = { captureStableFrame };
