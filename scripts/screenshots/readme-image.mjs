import { SCREEN_STATES } from '../../e2e/screen-states/index.js';
import { captureState } from './capture-state.mjs';
import { DEVICES_BY_SIZE } from './devices.mjs';

const STATE_NAMES = ['calculator', 'material', 'fit', 'fold', 'quote'];
const DEVICE = {
  ...DEVICES_BY_SIZE['390x844'],
  insets: { top: 16, bottom: 20 },
};
const PAGE_OPTIONS = { deviceScaleFactor: 1.5 };
const STYLE_SHEET = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 28px; background: #d8dde5; }
  img { width: ${DEVICE.viewport.width}px; border-radius: 28px; }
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
