import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { test } from './appDriver';

/** Resolves with the duration, in seconds, of the next clip that plays to its end. */
function waitForPlayback(page: Page) {
  return page.evaluate(
    () =>
      new Promise<number>(resolve => {
        const { play } = HTMLMediaElement.prototype;
        HTMLMediaElement.prototype.play = function () {
          this.addEventListener('ended', () => resolve(this.currentTime));
          return play.call(this);
        };
      }),
  );
}

test('a learner adds a word, records it, puts it in a collection and writes it', async ({
  app,
  page,
}) => {
  await app.launchAtHome();
  await app.tapControl('Words', 'tab');
  await app.tapControl('Add a word');
  await app.fillField('Thai text', 'ชะนี');
  await app.fillField('Meaning', 'gibbon');
  await app.tapControl('Record');
  await app.getText(/^0:0[1-9] \/ 0:10$/).waitFor();
  await app.tapControl('Stop recording');
  await app.tapControl('Add to a collection');
  await app.fillField('Collection name', 'Zoo');
  await app.tapControl('Create');
  await app.tapControl('Save');

  await app.tapControl('Collections', 'tab');
  await app.tapControl('Zoo, 1 word');
  const playback = waitForPlayback(page);
  await app.tapControl(/^ชะนี, .*gibbon/);
  expect(await playback).toBeGreaterThan(0.5);

  await app.tapControl('Write it');
  await app.writeWord('ชะนี');
  await expect(app.getControl('Correct', 'heading')).toBeVisible();
});

test('a traveller downloads a set, goes offline, hears it and studies it', async ({
  app,
  page,
  context,
}) => {
  await app.launchAtHome();
  await app.tapControl('Collections', 'tab');
  await app.tapControl('Get collections');
  await app.tapControl('Download Street food');
  await app.tapControl('Downloaded. Open Street food');
  await context.setOffline(true);

  const playback = waitForPlayback(page);
  await app
    .getControl(/^Play /)
    .first()
    .tap();
  expect(await playback).toBeGreaterThan(0.3);

  await app.tapControl('Study');
  await app.tapControl('Start');
  for (let questionIndex = 0; questionIndex < 10; questionIndex++) {
    await app.getChoices().first().tap();
    await app.goToNextStep();
  }
  await app.tapControl('Done');
  await app.tapControl('Alphabet', 'tab');
  await expect(app.getText('10 answers today')).toBeVisible();
  await expect(app.getText('Offline')).toBeVisible();
});

test('an exported set opens with its audio on another install', async ({ app, page }) => {
  await app.launchAtHome();
  await app.tapControl('Collections', 'tab');
  await app.tapControl('Get collections');
  await app.tapControl('Download Numbers');
  await app.tapControl('Downloaded. Open Numbers');
  const download = page.waitForEvent('download');
  await app.tapControl('Export collection');
  const fileText = await readFile(await (await download).path(), 'utf8');

  await app.launchAtHome();
  await app.tapControl('Collections', 'tab');
  await app.importFile(fileText);
  await app.tapControl('Import');
  const playback = waitForPlayback(page);
  await app
    .getControl(/^Play /)
    .first()
    .tap();

  expect(await playback).toBeGreaterThan(0.3);
});
