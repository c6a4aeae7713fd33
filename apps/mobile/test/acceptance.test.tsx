import { fireEvent, screen } from '@testing-library/react-native';
import {
  addFoodCollection,
  createLocalFile,
  includeOnly,
  readLastPlayedFile,
  serveCatalogue,
} from './fixtures/appFixtures';
import { installPackage } from './fixtures/createTestStore';
import { buildFileWord } from './fixtures/storeFixtures';
import {
  answerChoice,
  drawGlyph,
  drawStrokes,
  fillField,
  flushUpdates,
  leaveSession,
  openTab,
  practiseCharacter,
  pressControl,
  pressNext,
  readChoiceLabels,
  readPromptLines,
  startExercise,
} from './interactions';
import { renderApp } from './renderApp';

const getCatalogueUrl = serveCatalogue();

test('1. Fresh install, empty app', async () => {
  await renderApp({ settings: { hasSeenWelcome: false } });
  await pressControl('Skip');

  await openTab('Words');
  await pressControl('Own', 'radio');
  expect(screen.getByText('No words of your own yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a word' })).toBeOnTheScreen();

  await openTab('Collections');
  expect(screen.getByText('No collections yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New collection' })).toBeOnTheScreen();
});

test('2. Excluded character never appears', async () => {
  await renderApp();
  await pressControl('Clear group: Consonants');
  for (const glyph of 'กขคงจ') {
    fireEvent(screen.getByLabelText(new RegExp(`^${glyph}, `)), 'longPress');
    await flushUpdates();
  }
  await pressControl('Start practice');
  for (const group of ['Vowels', 'Tones', 'Digits']) {
    await pressControl(group, 'checkbox');
  }
  await startExercise('Recognise');

  const shownTexts = new Set<string>();
  for (let questionIndex = 0; questionIndex < 10; questionIndex++) {
    [...readPromptLines(), ...readChoiceLabels()].forEach(text => shownTexts.add(text));
    await answerChoice(true);
    await pressNext();
  }

  const includedTexts = [...'กขคงจ', 'gɔɔ gài', 'kɔ̌ɔ kài', 'kɔɔ kwaai', 'ngɔɔ nguu', 'jɔɔ jaan'];
  expect(includedTexts).toEqual(expect.arrayContaining([...shownTexts]));
  expect(screen.getByLabelText('Score: 10 of 10')).toBeOnTheScreen();
});

test('3. Start disabled below the minimum', async () => {
  await renderApp({ arrange: app => includeOnly(app, ['ก', 'ข', 'ค']) });

  await pressControl('Start practice');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(screen.getByText('Include at least 4 characters')).toBeOnTheScreen();
});

test('4. Tracing passes', async () => {
  await renderApp();
  await practiseCharacter('ก', 'Trace');

  await drawGlyph('ก');
  await pressControl('Submit');
  expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();

  await leaveSession();
  await pressControl('Back');
  expect(screen.getByLabelText('ก, gɔɔ gài, mastery 30%')).toBeOnTheScreen();
});

test('5. Scribble fails', async () => {
  await renderApp();
  await practiseCharacter('ก', 'Free draw');
  expect(screen.queryByText('ก')).not.toBeOnTheScreen();

  await drawStrokes([
    [
      { x: 0.1, y: 0.5 },
      { x: 0.9, y: 0.5 },
    ],
  ]);
  await pressControl('Submit');

  expect(screen.getByRole('heading', { name: 'Not quite' })).toBeOnTheScreen();
  expect(screen.getByText('ก')).toBeOnTheScreen();
});

test('6. Empty canvas blocked', async () => {
  await renderApp();

  await practiseCharacter('ก', 'Free draw');

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('7. Latin text refused', async () => {
  const { repository } = await renderApp();
  await openTab('Words');
  await pressControl('Add a word');

  await fillField('Thai text', 'sawasdee');
  await fillField('Meaning', 'hello');
  await pressControl('Save');

  expect(screen.getByText('Use Thai script only')).toBeOnTheScreen();
  expect(
    (await repository.words.searchWords({ query: '', filter: { kind: 'own' } })).words,
  ).toEqual([]);
});

test('8. Export and re-import', async () => {
  const app = await renderApp({ arrange: addFoodCollection });
  await openTab('Collections');
  await pressControl('Actions for Food');
  await pressControl('Export');
  await pressControl('Actions for Food');
  await pressControl('Delete');
  await pressControl('Delete collection');
  // Own words outlive their collection, and would supply the audio that the file must carry.
  const { words } = await app.repository.words.searchWords({ query: '', filter: { kind: 'own' } });
  await Promise.all(words.map(({ id }) => app.repository.words.deleteWord(id)));

  app.device.pickedFile = {
    path: app.services.shareSheet.shareFile.mock.lastCall[0],
    removeCopy: async () => {},
  };
  await pressControl('Import file');
  await pressControl('Import as new', 'radio');
  await pressControl('Import');
  await pressControl('Play ขนมครก');

  expect(screen.getAllByText(/^(coconut pancakes|curry noodles|pork skewers)$/)).toHaveLength(3);
  expect(await readLastPlayedFile(app)).toBe('old clip');
});

test('9. Malformed file', async () => {
  const app = await renderApp({ arrange: addFoodCollection });
  app.device.pickedFile = await createLocalFile(app, 'hello');
  const databaseBefore = await app.services.sqlDriver.exportDatabase();

  await openTab('Collections');
  await pressControl('Import file');

  expect(await screen.findByText('Not a valid collection file')).toBeOnTheScreen();
  expect(Buffer.compare(await app.services.sqlDriver.exportDatabase(), databaseBefore)).toBe(0);
});

test('10. Offline catalogue', async () => {
  const words = [
    buildFileWord('แรด', 'rhino'),
    buildFileWord('ชะนี', 'gibbon'),
    buildFileWord('นาก', 'otter'),
    buildFileWord('อูฐ', 'camel'),
  ];
  await renderApp({
    async arrange({ repository, device }) {
      await installPackage(repository, words);
      device.setOffline(true);
    },
  });

  await openTab('Collections');
  await pressControl('Get collections');
  expect(screen.getByText('Connect to the internet to browse new collections')).toBeOnTheScreen();

  await pressControl('Back');
  await pressControl(/^Animals, /);
  await pressControl('Study');
  await startExercise('Recognise');
  expect(readChoiceLabels().sort()).toEqual(['camel', 'gibbon', 'otter', 'rhino']);
});

test('11. Mic denied', async () => {
  const { device } = await renderApp();
  device.microphoneStatus = 'denied';
  await openTab('Words');
  await pressControl('Add a word');

  await pressControl('Record');
  expect(screen.getByText('Microphone access needed')).toBeOnTheScreen();

  await fillField('Thai text', 'ชะนี');
  await fillField('Meaning', 'gibbon');
  await pressControl('Save');
  expect(screen.getByRole('button', { name: /^ชะนี, .*gibbon/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play ชะนี' })).not.toBeOnTheScreen();
});

test('12. Interrupted download', async () => {
  const { services } = await renderApp();
  services.catalogue.baseUrl = getCatalogueUrl('truncated');
  await openTab('Collections');
  await pressControl('Get collections');

  await pressControl('Download Street food');
  expect(await screen.findByText('Download failed — try again')).toBeOnTheScreen();

  await pressControl('Back');
  expect(screen.getByText('No collections yet')).toBeOnTheScreen();
});
