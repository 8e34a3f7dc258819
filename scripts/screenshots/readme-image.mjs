import { SCREEN_STATES } from '../../e2e/screen-states/index.js';
import { captureState } from './capture-state.mjs';

const STATE_NAMES = ['calculator', 'material', 'fit', 'fold', 'quote'];
const DEVICE = {
  viewport: { width: 390, height: 850 },
  insets: { top: 16, bottom: 20 },
};
// Keeps the file under 700 KB. Each length is a whole number of pixels at this scale.
const PAGE_OPTIONS = { deviceScaleFactor: 1.3 };
const STYLE_SHEET = `
  body { display: flex; gap: 20px; width: max-content; margin: 0; padding: 30px; background: #d8dde5; }
  img { width: ${DEVICE.viewport.width}px; border-radius: 30px; }
`;

/** Resolves to a PNG of the main screens side by side. */
export async function renderReadmeImage(server) {
  const imageTags = [];
  for (const stateName of STATE_NAMES) {
    const { steps } = SCREEN_STATES.find(({ name }) => name === stateName);
    const page = await server.createPage(PAGE_OPTIONS);
    const [[png]] = await captureState(page, { steps }, [DEVICE]);
    await page.close();
    imageTags.push(
      `<img src="data:image/png;base64,${png.toString('base64')}">`,
    );
  }
  const page = await server.createPage(PAGE_OPTIONS);
  await page.setContent(
    `<!DOCTYPE html><style>${STYLE_SHEET}</style>${imageTags.join('')}`,
  );
  return page.locator('body').screenshot();
}
