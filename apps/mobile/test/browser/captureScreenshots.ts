import type { Page } from '@playwright/test';
import path from 'node:path';
import { test } from './appDriver';
import { SCENARIOS } from './scenarios';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../output/screenshots');
const TRANSITION_MILLISECONDS = 600;

/** A browser has no system font scale, so this changes the constant that react-native-web reports. */
async function simulateFontScale(page: Page, fontScale: number) {
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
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

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(scenarioName, async ({ app, page }) => {
        if ('fontScale' in device) {
          await simulateFontScale(page, device.fontScale);
        }
        await runScenario(app, async stateName => {
          await app.setPreviewOptions({ hasSystemBars: true });

          for (const colorScheme of device.schemes) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(TRANSITION_MILLISECONDS);
            await page.screenshot({
              path: path.join(
                OUTPUT_DIRECTORY,
                `${device.name}-${colorScheme}`,
                `${scenarioName}-${stateName}.png`,
              ),
            });
          }
        });
      });
    }
  });
}
