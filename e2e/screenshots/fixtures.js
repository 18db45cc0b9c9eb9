import { AxeBuilder } from '@axe-core/playwright';

import { test as base, expect } from '../support/fixtures';

const ANIMATION_DURATION_MS = 400;
const MAX_PAGE_HEIGHT = 2400;

function measureHiddenHeight() {
  const scrollers = [...document.querySelectorAll('div:not([aria-hidden=true] *)')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

function revealElement(element) {
  const { top, bottom } = element.getBoundingClientRect();
  if (bottom < 0 || top > window.innerHeight) element.scrollIntoView({ block: 'center' });
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export const test = base.extend({
  /** Saves a screenshot once `locator` is visible, and fails the test on a serious axe finding. */
  capture: async ({ page, viewport }, provide, { project }) => {
    await provide(async (name, locator, { isFullPage } = {}) => {
      const path = `screenshots/${project.name.replace('screenshots-', '')}/${name}.png`;
      await expect(locator.first()).toBeVisible();
      await locator.first().evaluate(revealElement);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      if (isFullPage) {
        const height = Math.min(
          viewport.height + (await page.evaluate(measureHiddenHeight)),
          MAX_PAGE_HEIGHT,
        );
        await page.setViewportSize({ ...viewport, height });
        await page.waitForTimeout(ANIMATION_DURATION_MS);
      }
      await page.screenshot({ path });
      expect.soft(await listSeriousViolations(page), name).toEqual([]);
      await page.setViewportSize(viewport);
    });
  },

  t: ({ app }, provide) => provide(app.t),
});

export const FULL_PAGE = { isFullPage: true };
export { expect };
