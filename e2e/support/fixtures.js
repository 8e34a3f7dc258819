import { expect, test as base } from '@playwright/test';

/** Playwright's `test`, failing on a console error or a request beyond loopback. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    await page.route(
      url => url.hostname !== '127.0.0.1',
      route => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(message.text());
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
