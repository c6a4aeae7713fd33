import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { test } from './appDriver';
import { SCENARIOS } from './scenarios';

const MINIMUM_TARGET_SIZE = 44;

/** Contrast is measured wrongly while a view fades in or shows that it is pressed. */
async function waitUntilOpaque(page: Page) {
  await page.waitForTimeout(300);
  await page.waitForFunction(() =>
    [
      ...document.querySelectorAll<HTMLElement>(
        'div[style*="opacity: 0"], button[style*="opacity: 0"]',
      ),
    ].every(element => !element.innerText || !element.checkVisibility()),
  );
}

async function listSeriousViolations(page: Page) {
  await page.evaluate(`window.axe || (function () { ${axe.source} })(); null`);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
  });
}

function listSmallTargets(page: Page) {
  return page
    .locator('button, input, [role=radio], [role=checkbox], [role=switch], [role=tab]')
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minimumSize) =>
        elements
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minimumSize)
          .map(element => element.ariaLabel),
      MINIMUM_TARGET_SIZE,
    );
}

test.use({ viewport: { width: 360, height: 640 } });

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(`${scenarioName} is accessible in light and dark`, async ({ app, page }) => {
    await runScenario(app, async stateName => {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await waitUntilOpaque(page);
        expect.soft(await listSeriousViolations(page), `${stateName}, ${colorScheme}`).toEqual([]);
      }
      expect.soft(await listSmallTargets(page), stateName).toEqual([]);
    });
  });
}
