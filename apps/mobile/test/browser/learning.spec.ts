import { expect } from '@playwright/test';
import { test } from './appDriver';

test('tracing ก by touch raises its ring, which survives a reload', async ({ app, page }) => {
  await app.launchAtHome();
  await app.practiseCharacter('ก', 'Trace');

  await app.drawNamedGlyph();
  await expect(app.getControl('Correct', 'heading')).toBeVisible();

  await app.leaveSession();
  await app.tapControl('Back');
  await expect(app.getControl('ก, gɔɔ gài, mastery 30%')).toBeVisible();

  await page.reload();
  await expect(app.getControl('ก, gɔɔ gài, mastery 30%')).toBeVisible();
});

test('a beginner goes from a fresh install through lesson 1 by touch', async ({ app }) => {
  await app.launchApp('empty');
  await app.tapControl('I’m new to Thai script');
  await app.getControl('Leave session').waitFor();

  while (await app.getControl('Leave session').isVisible()) {
    await app.answerLessonStep();
    await app.goToNextStep();
  }

  await expect(app.getControl('Score: 26 of 26', 'img')).toBeVisible();
  await app.tapControl('Done');
  await expect(app.getText('1 of 24 lessons done')).toBeVisible();
});

test('with reduced motion the stroke guide shows arrows and does not animate', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launchAtHome();

  await app.tapControl(/^ก, /);

  const guide = app.getControl(/^Stroke guide/, 'img');
  await expect(guide.locator('path[transform]').first()).toBeVisible();
  await expect(guide.locator('path[stroke-dasharray]')).toHaveCount(0);
});
