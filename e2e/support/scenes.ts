import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test as fixturesTest } from './fixtures';

const VIEWPORTS = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 640, insets: { top: 24, bottom: 0 } },
];
const LAYOUT_SETTLE_MS = 250;

const VARIANTS = VIEWPORTS.flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `${colorScheme}-${viewport.width}`,
    viewport,
    colorScheme,
  })),
);

type Variant = (typeof VARIANTS)[number];

// For example SCREENSHOT_VARIANTS=light-390,dark-320. The default is all four.
const selectedVariants = VARIANTS.filter(
  ({ name }) => process.env.SCREENSHOT_VARIANTS?.includes(name) ?? true,
);

async function applyVariant(page: Page, { viewport, colorScheme }: Variant): Promise<void> {
  const devTools = await page.context().newCDPSession(page);

  // Chromium drops the color scheme's change event if a render reads the media query before it.
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise(requestAnimationFrame));

  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: viewport.insets });
  await page.setViewportSize({ width: viewport.width, height: viewport.height });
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
   * Saves the current screen as build/screenshots/<theme>-<width>-<language>/<name>.png in each theme
   * and width, and fails the scene if axe finds a WCAG 2.2 AA violation in the project's theme.
   */
  captureScene: (name: string) => Promise<void>;
}

export const test = fixturesTest.extend<SceneFixtures>({
  captureScene: ({ page, language, colorScheme }, provide) =>
    provide(async (name) => {
      for (const variant of selectedVariants) {
        await applyVariant(page, variant);
        await page.screenshot({
          path: `build/screenshots/${variant.name}-${language}/${name}.png`,
        });
      }

      await applyVariant(
        page,
        VARIANTS.find((variant) => variant.colorScheme === colorScheme)!,
      );
      expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
    }),
});

export { expect };
