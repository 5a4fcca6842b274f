import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const BLOCKING_IMPACTS = ['serious', 'critical'];
const AXE_OPTIONS_BY_COLOR_SCHEME = {
  // `region` is slow, and its impact is never blocking.
  light: { rules: { region: { enabled: false } } },
  // The dark scheme has the same markup, so only the rules that read colors run again.
  dark: { runOnly: ['color-contrast', 'link-in-text-block'] },
};

const PHONE_VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
export const DESKTOP_VIEWPORTS = [
  { width: 1024, height: 768 },
  { width: 1280, height: 720 },
  { width: 1440, height: 900 },
];

/** Two frames: React commits in the first, and `onLayout` handlers apply in the second. */
async function waitForLayout(page) {
  await page.evaluate(() => new Promise(globalThis.requestAnimationFrame));
  await page.evaluate(() => new Promise(globalThis.requestAnimationFrame));
}

async function findAccessibilityViolations(page, axeOptions) {
  const { violations } = await new AxeBuilder({ page })
    .options({ ...axeOptions, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Repeats the screenshot until two in a row are equal, as sheets animate after a resize. */
async function saveStableScreenshot(page, path) {
  const takeScreenshot = () => page.screenshot({ path, animations: 'disabled' });
  let previousImage = await takeScreenshot();
  await expect(async () => {
    await waitForLayout(page);
    const image = await takeScreenshot();
    const isStable = image.equals(previousImage);
    previousImage = image;
    expect(isStable, `${path} is still changing`).toBe(true);
  }).toPass({ intervals: [100], timeout: 20_000 });
}

async function saveScreenshots(page, filePrefix, viewports) {
  const originalViewport = page.viewportSize();
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await waitForLayout(page);
    await saveStableScreenshot(page, `${filePrefix}-${viewport.width}.png`);
  }
  await page.setViewportSize(originalViewport);
}

/**
 * Asserts that axe finds no serious violation in the page's current state, in both color schemes.
 * If SCREENSHOT_DIR is set, also saves `<screenName>-<colorScheme>-<width>.png` there.
 */
export async function checkScreen(page, screenName, viewports = PHONE_VIEWPORTS) {
  const { SCREENSHOT_DIR } = process.env;
  for (const [colorScheme, axeOptions] of Object.entries(AXE_OPTIONS_BY_COLOR_SCHEME)) {
    await page.emulateMedia({ colorScheme });
    await waitForLayout(page);
    if (SCREENSHOT_DIR) {
      await saveScreenshots(page, join(SCREENSHOT_DIR, `${screenName}-${colorScheme}`), viewports);
    }
    const violations = await findAccessibilityViolations(page, axeOptions);
    expect.soft(violations, `axe violations on ${screenName} (${colorScheme})`).toEqual([]);
  }
}
