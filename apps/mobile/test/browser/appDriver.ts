import { test as baseTest, expect, type ConsoleMessage, type Page } from '@playwright/test';
import { PREVIEW_OPTIONS_KEY, type PreviewOptions } from '../../dev/preview/previewOptions';
import { getStrokeTemplate } from '../../src/data/strokes';
import type { Stroke } from '../../src/data/strokes/types';
import { resampleStrokes } from '../../src/domain/handwriting/geometry';
import { findCorrectChoiceIndex, findNamedGlyph } from '../answerKey';

type Role = Parameters<Page['getByRole']>[0];

/** The distance between touch events, as a share of the canvas. */
const TOUCH_STEP = 0.06;

/** Operates the preview by touch, as a learner would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async launchApp(resetMode: 'empty' | 'sample') {
    await this.page.goto(`/?reset=${resetMode}`);
    await this.getText('Akson').waitFor({ timeout: 120_000 });
  }

  async launchAtHome() {
    await this.launchApp('empty');
    await this.tapControl('Skip');
  }

  async setPreviewOptions(options: PreviewOptions) {
    await this.page.evaluate(
      ([key, changes]) => {
        localStorage.setItem(
          key,
          JSON.stringify({ ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...changes }),
        );
        window.dispatchEvent(new StorageEvent('storage'));
      },
      [PREVIEW_OPTIONS_KEY, options] as const,
    );
  }

  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  async tapControl(name: string | RegExp, role: Role = 'button') {
    await this.getControl(name, role).last().tap();
  }

  async fillField(label: string, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async drawStrokes(strokes: Stroke[]) {
    const canvas = this.getControl('Drawing canvas', 'img');
    await canvas.hover({ trial: true });
    const box = (await canvas.boundingBox())!;
    const session = await this.page.context().newCDPSession(this.page);
    for (const stroke of resampleStrokes(strokes, TOUCH_STEP)) {
      for (const [index, { x, y }] of stroke.entries()) {
        await session.send('Input.dispatchTouchEvent', {
          type: index === 0 ? 'touchStart' : 'touchMove',
          touchPoints: [{ x: box.x + x * box.width, y: box.y + y * box.height }],
        });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }
  }

  async drawGlyph(glyph: string) {
    await this.drawStrokes(getStrokeTemplate(glyph).strokes);
  }

  async writeWord(thai: string) {
    for (const [index, codePoint] of [...thai].entries()) {
      await this.drawGlyph(codePoint);
      await this.tapControl(index === thai.length - 1 ? 'Submit' : 'Next character');
    }
  }

  async readPromptLines() {
    return (await this.getControl('Question', 'group').innerText())
      .split('\n')
      .map(line => line.trim());
  }

  async drawNamedGlyph() {
    await this.drawGlyph(findNamedGlyph(await this.readPromptLines())!);
    await this.tapControl('Submit');
  }

  getChoices() {
    return this.getControl('Choices', 'group').getByRole('button');
  }

  async answerChoice(isCorrect: boolean) {
    const promptLines = await this.readPromptLines();
    const labels = (await this.getChoices().allInnerTexts()).map(text =>
      text.split('\n')[0].trim(),
    );
    const correctIndex = findCorrectChoiceIndex(promptLines, labels);
    await this.getChoices()
      .nth(isCorrect ? correctIndex : (correctIndex + 1) % labels.length)
      .tap();
  }

  async goToNextStep() {
    const button = await this.getControl('Next').elementHandle();
    await button!.tap();
    await button!.waitForElementState('hidden');
  }

  /** Answers the current lesson step correctly. Does nothing on a card. */
  async answerLessonStep() {
    const instruction = await this.page.getByRole('heading').first().innerText();
    if (instruction === 'Trace the word') {
      await this.writeWord((await this.readPromptLines())[1]);
    } else if (/^(Trace|Write)/.test(instruction)) {
      await this.drawNamedGlyph();
    } else if (!instruction.startsWith('New')) {
      await this.answerChoice(true);
    }
  }

  async practiseCharacter(glyph: string, exerciseLabel: string) {
    await this.tapControl(new RegExp(`^${glyph}, `));
    await this.tapControl('Practise this');
    await this.tapControl(exerciseLabel, 'radio');
    await this.tapControl('Start');
  }

  async leaveSession() {
    await this.tapControl('Leave session');
    await this.tapControl('Discard');
  }

  async importFile(text: string) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapControl('Import file');
    await (
      await fileChooser
    ).setFiles({ name: 'shared.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  }
}

/** True for messages that a test causes on purpose, with a simulated fault or reduced motion. */
function isExpectedMessage(message: ConsoleMessage) {
  const isFailedRequest =
    message.location().url.includes('/catalogue/') && message.text().startsWith('Failed to load');
  return (
    isFailedRequest ||
    message.text().includes('Simulated failure') ||
    message.text().startsWith('[Reanimated] Reduced motion setting is enabled')
  );
}

/** Every browser test also fails on a console warning or an uncaught error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type()) && !isExpectedMessage(message)) {
        messages.push(message.text());
      }
    });
    await runTest(new AppDriver(page));
    expect(messages).toEqual([]);
  },
});
