const { readFileSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const { getLaunchOptions } = require('../../e2e/support/chromium');
const { ICON_IMAGES } = require('./icon-images');

const ICON_SVG = readFileSync('assets/icon.svg', 'utf8');
const FONT_BASE64 = readFileSync('fonts/Arimo-Bold.ttf', 'base64');
const BASE_CSS = `
  @font-face { font-family: Arimo; font-weight: bold; src: url(data:font/ttf;base64,${FONT_BASE64}) }
  body { height: 100vh; margin: 0 }
  svg { display: block; width: 100vw; height: 100vh }`;

async function renderImage(page, { path, widthPx, heightPx, css, html = '' }) {
  await page.setViewportSize({ width: widthPx, height: heightPx });
  await page.setContent(`<style>${BASE_CSS}${css}</style>${ICON_SVG}${html}`);
  await page.screenshot({ path, omitBackground: true });
  console.log(`${path} (${widthPx} × ${heightPx})`);
}

async function renderIcons() {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const image of ICON_IMAGES) {
      await renderImage(page, image);
    }
  } finally {
    await browser.close();
  }
}

renderIcons();
