import type { Page } from '@playwright/test';
import path from 'node:path';
import { test } from './appDriver';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../output/screenshots');
const TRANSITION_MILLISECONDS = 600;

/** A browser has no system font scale, so this enlarges the text and the scale that the app reads. */
async function simulateFontScale(page: Page, fontScale: number) {
  await page.route('**/assets/*.{js,css}', async route => {
    const response = await route.fetch();
    const text = await response.text();
    const body = route.request().url().endsWith('.css')
      ? `${text} [style*="PretendardStd"] { zoom: ${fontScale}; }`
      : text.replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}

const DEVICES = [
  { name: 'small', viewport: { width: 360, height: 640 }, schemes: ['light', 'dark'] },
  { name: 'large', viewport: { width: 430, height: 932 }, schemes: ['light', 'dark'] },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, schemes: ['light'] },
  {
    name: 'enlarged-text',
    viewport: { width: 390, height: 844 },
    schemes: ['light'],
    fontScale: 1.5,
  },
] as const;

for (const device of DEVICES) {
  test.describe(`@${device.name}`, () => {
    test.use({ viewport: device.viewport });

    for (const [sceneName, runScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ app, page }) => {
        if ('fontScale' in device) {
          await simulateFontScale(page, device.fontScale);
        }
        await runScene(app, async stateName => {
          await app.setPreviewOptions({ hasSystemBars: true });

          for (const colorScheme of device.schemes) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(TRANSITION_MILLISECONDS);
            await page.screenshot({
              path: path.join(
                OUTPUT_DIRECTORY,
                `${device.name}-${colorScheme}`,
                `${sceneName}-${stateName}.png`,
              ),
            });
          }
        });
      });
    }
  });
}
