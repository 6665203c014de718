import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test as fixturesTest } from './fixtures';

const VIEWPORTS = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 640, insets: { top: 24, bottom: 0 } },
];
const LAYOUT_SETTLE_MS = 250;

const ALL_VARIANTS = ['en', 'ru'].flatMap((language) =>
  VIEWPORTS.flatMap((viewport) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${colorScheme}-${viewport.width}-${language}`,
      language,
      viewport,
      colorScheme,
    })),
  ),
);

type Variant = (typeof ALL_VARIANTS)[number];

const DEFAULT_VARIANT = ALL_VARIANTS[0] as Variant;

// For example SCREENSHOT_VARIANTS=light-390-en,dark-320-ru. The default is all eight.
const selectedVariants = ALL_VARIANTS.filter(
  ({ name }) => process.env.SCREENSHOT_VARIANTS?.includes(name) ?? true,
);

async function applyVariant(
  page: Page,
  { language, viewport, colorScheme }: Variant,
): Promise<void> {
  const devTools = await page.context().newCDPSession(page);

  // Chromium drops the color scheme's change event if a render reads the media query before it.
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise(requestAnimationFrame));

  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: viewport.insets });
  await page.setViewportSize({ width: viewport.width, height: viewport.height });
  await page.evaluate((value) => {
    Object.defineProperty(navigator, 'languages', { value: [value], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, language);
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();

  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

interface SceneFixtures {
  /**
   * Saves the current screen as build/screenshots/<variant>/<name>.png in each theme, width and
   * language, and fails the scene if axe finds a WCAG 2.2 AA violation on it.
   */
  captureScene: (name: string) => Promise<void>;
}

export const test = fixturesTest.extend<SceneFixtures>({
  captureScene: ({ page }, provide) =>
    provide(async (name) => {
      for (const variant of selectedVariants) {
        await applyVariant(page, variant);
        await page.screenshot({ path: `build/screenshots/${variant.name}/${name}.png` });
      }

      await applyVariant(page, DEFAULT_VARIANT);
      expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
    }),
});

export { expect };
