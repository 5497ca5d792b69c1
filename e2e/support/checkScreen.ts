import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { setDeviceLanguage } from './browserStubs';

const COLOR_SCHEMES = ['dark', 'light'] as const;
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
];
const ALL_VARIANTS = ['de', 'ar', 'en'].flatMap((language) =>
  VIEWPORTS.flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      directory: `${language}-${viewport.width}-${colorScheme}`,
      language,
      viewport,
      colorScheme,
    })),
  ),
);
const QUICK_VARIANTS = ALL_VARIANTS.filter(({ directory }) =>
  ['en-320-dark', 'en-430-light'].includes(directory),
);

/** Lets React commit and the browser paint what an emulated setting changed. */
async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function expectAccessible(page: Page, name: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(seriousViolations, `axe violations of ${name} (${colorScheme})`).toEqual([]);
  }
}

async function captureVariants(page: Page, name: string): Promise<void> {
  const originalViewport = page.viewportSize();
  const variants = process.env.SCREENSHOTS === 'quick' ? QUICK_VARIANTS : ALL_VARIANTS;
  for (const { directory, language, viewport, colorScheme } of variants) {
    await setDeviceLanguage(page, language);
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
  }
  if (originalViewport) {
    await page.setViewportSize(originalViewport);
  }
}

/**
 * Marks a state of a screen. The test run checks it with axe in both themes;
 * `npm run screenshots` captures it in each theme, width and language instead.
 */
export async function checkScreen(
  page: Page,
  name: string,
  { isLoading = false } = {},
): Promise<void> {
  if (!isLoading) {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  }
  if (process.env.SCREENSHOTS) {
    await captureVariants(page, name);
  } else {
    await expectAccessible(page, name);
  }
}
