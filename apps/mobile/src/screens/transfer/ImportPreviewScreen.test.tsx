import { act, screen } from '@testing-library/react-native';
import { addFoodCollection, createLocalFile } from '../../../test/fixtures/appFixtures';
import { buildFile, buildFileWord } from '../../../test/fixtures/storeFixtures';
import { flushUpdates, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const FILE_TEXT = JSON.stringify(
  buildFile(
    [buildFileWord('ข้าวซอย', 'curry noodles'), buildFileWord('ไส้อั่ว', 'herb sausage', 'clip')],
    'Food',
  ),
);

async function receiveFile(text: string) {
  const app = await renderApp({
    async arrange(testApp) {
      await addFoodCollection(testApp);
      await testApp.repository.collections.createCollection('Travel');
    },
  });
  const file = await createLocalFile(app, text);
  act(() => app.device.receiveFile(file));
  await flushUpdates();
  return { ...app, file };
}

test('counts the words, clips and duplicates of a file from another app', async () => {
  await receiveFile(FILE_TEXT);

  expect(await screen.findByLabelText('Words: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('With audio: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Duplicates: 1')).toBeOnTheScreen();
});

test('opens for a file that launched the app', async () => {
  await renderApp({
    async arrange(app) {
      const pendingFile = createLocalFile(app, FILE_TEXT);
      app.services.incomingFiles.subscribe = onFile => {
        pendingFile.then(onFile);
        return () => {};
      };
    },
  });

  expect(await screen.findByLabelText('Words: 2')).toBeOnTheScreen();
});

test('merges into the collection of the same name by default', async () => {
  await receiveFile(FILE_TEXT);

  await pressControl('Merge into existing', 'radio');
  await pressControl('Import');

  expect(await screen.findByText('4 words')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Food' })).toBeOnTheScreen();
});

test('names the cause for an invalid file', async () => {
  await receiveFile(FILE_TEXT.replace('herb sausage', ''));

  expect(await screen.findByText('Word 2 has no meaning')).toBeOnTheScreen();
});

test('removes its copy of the file after reading it', async () => {
  const { services, file } = await receiveFile(FILE_TEXT);
  await screen.findByLabelText('Words: 2');

  expect(await services.fileSystem.hasFile(file.path)).toBe(false);
});

test('reports an import that fails after the learner has left', async () => {
  const { services } = await receiveFile(FILE_TEXT);
  let failWrite = (_error: Error) => {};
  jest
    .spyOn(services.fileSystem, 'writeBase64')
    .mockReturnValue(new Promise((_, reject) => (failWrite = reject)));
  await pressControl('Import');
  await pressControl('Back');

  failWrite(new Error('ENOSPC'));

  expect(await screen.findByText('Import failed — nothing was changed')).toBeOnTheScreen();
});
