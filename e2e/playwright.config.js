import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium';

const PORT = process.env.PREVIEW_PORT ?? '4173';
const BASE_URL = `http://127.0.0.1:${PORT}`;
const VITE_OPTIONS = '--config dev/vite.config.mjs --logLevel error';

export default defineConfig({
  testMatch: '*.test.js',
  outputDir: '../build/e2e',
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 30000 },
  use: {
    baseURL: BASE_URL,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
    cwd: '..',
    url: BASE_URL,
    timeout: 600000,
  },
});
