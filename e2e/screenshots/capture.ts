import { test, type Page } from '@playwright/test';
import { openScene, RENDER_DELAY_MS } from './openScene';
import { scenes } from './scenes';

const OUTPUT_DIRECTORY = 'build/screenshots';
const COLOR_SCHEMES = ['light', 'dark'] as const;
const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

async function saveScreenshots(page: Page, sceneName: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const { viewport, insets } of PHONES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RENDER_DELAY_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${viewport.width}-${colorScheme}/${sceneName}.png`,
      });
    }
  }
}

for (const [sceneName, scene] of Object.entries(scenes)) {
  test(sceneName, async ({ page }) => {
    await openScene(page, scene);
    await saveScreenshots(page, sceneName);
  });
}
