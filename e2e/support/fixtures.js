import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

// Chromium logs every failed request, which the offline and error tests cause on purpose.
const EXPECTED_CONSOLE_MESSAGE = /Failed to load resource|WebSocket connection/;

export const test = base.extend({
  /** The app on a new device. A console warning or an uncaught error fails the test. */
  app: async ({ page, locale }, provide) => {
    const problems = new Set();
    page.on('pageerror', (error) => problems.add(error.stack));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !EXPECTED_CONSOLE_MESSAGE.test(message.text())) problems.add(message.text());
    });
    await provide(new AppDriver(page, locale));
    expect([...problems]).toEqual([]);
  },

  /** The app on another person's device. */
  secondApp: async ({ browser, locale }, provide) => {
    const context = await browser.newContext();
    await provide(new AppDriver(await context.newPage(), locale));
    await context.close();
  },
});

export { expect };
