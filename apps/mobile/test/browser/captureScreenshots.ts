import path from 'node:path';
import { test } from './appDriver';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../output/screenshots');
const TRANSITION_MILLISECONDS = 600;

/** A browser has no system font scale, so this enlarges the interface text instead. */
const LARGE_TEXT_CSS = '[style*="PretendardStd"] { zoom: 1.5; }';

const DEVICES = [
  { name: 'small', viewport: { width: 360, height: 640 }, schemes: ['light', 'dark'] },
  { name: 'large', viewport: { width: 430, height: 932 }, schemes: ['light', 'dark'] },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, schemes: ['light'] },
  {
    name: 'enlarged-text',
    viewport: { width: 390, height: 844 },
    schemes: ['light'],
    css: LARGE_TEXT_CSS,
  },
] as const;

for (const device of DEVICES) {
  test.describe(`@${device.name}`, () => {
    test.use({ viewport: device.viewport });

    for (const [sceneName, runScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ app, page }) => {
        await runScene(app, async stateName => {
          await app.setPreviewOptions({ hasSystemBars: true });
          if ('css' in device) {
            await page.addStyleTag({ content: device.css });
          }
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
