import { screen } from '@testing-library/react-native';
import { addFoodCollection } from '../../../test/fixtures/appFixtures';
import { importWords } from '../../../test/fixtures/createTestStore';
import { buildFileWord } from '../../../test/fixtures/storeFixtures';
import { fillField, openTab, pressControl } from '../../../test/interactions';
import { renderApp, type TestApp } from '../../../test/renderApp';

let app: TestApp;

beforeEach(async () => {
  app = await renderApp({
    async arrange(testApp) {
      await addFoodCollection(testApp);
      await importWords(testApp.repository, [
        buildFileWord('แรด', 'rhino'),
        buildFileWord('น้ำ', 'water'),
      ]);
    },
  });
  await openTab('Collections');
});

test('refuses a collection without a name', async () => {
  await pressControl('New collection');
  await pressControl('Create');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('renames a collection', async () => {
  await pressControl('Actions for Food');
  await pressControl('Rename');
  await fillField('Collection name', 'Snacks');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Snacks, 3 words' })).toBeOnTheScreen();
});

test('says how many imported words a deletion removes', async () => {
  await pressControl('Actions for Animals');
  await pressControl('Delete');

  expect(screen.getByText(/^This also deletes 1 imported word /)).toBeOnTheScreen();
});

test('reports a failed export', async () => {
  jest.spyOn(app.services.fileSystem, 'writeBase64').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Actions for Food');
  await pressControl('Export');

  expect(screen.getByText('Export failed — try again')).toBeOnTheScreen();
});

describe('the detail of a collection', () => {
  beforeEach(() => pressControl('Food, 3 words'));

  test('adds words that were selected in different searches', async () => {
    await pressControl('Add words');
    await fillField('Search words', 'ไก่');
    await pressControl(/^ไก่, /, 'checkbox');
    await fillField('Search words', 'ปลา');
    await pressControl(/^ปลา, /, 'checkbox');
    await pressControl('Add 2 words');

    expect(screen.getByText('5 words')).toBeOnTheScreen();
  });

  test('asks before a selection is lost', async () => {
    await pressControl('Add words');
    await pressControl(/^สวัสดี, /, 'checkbox');

    await pressControl('Back');

    expect(screen.getByText('Discard your selection?')).toBeOnTheScreen();
  });

  test('takes a new word from a search that found nothing', async () => {
    await pressControl('Add words');
    await fillField('Search words', 'ชะนี');

    await pressControl('Add it as a new word');

    expect(screen.getByLabelText('Thai text')).toHaveDisplayValue('ชะนี');
  });

  test('gains each word of a series entered with Save and add another', async () => {
    await pressControl('Add words');
    await pressControl('New word');
    for (const thai of ['ชะนี', 'นาก']) {
      await fillField('Thai text', thai);
      await fillField('Meaning', 'an animal');
      await pressControl('Save and add another');
    }
    await pressControl('Back');
    await pressControl('Back');

    expect(screen.getByText('5 words')).toBeOnTheScreen();
  });

  test('links the built-in word whose spelling is typed in the editor', async () => {
    await pressControl('Add words');
    await pressControl('New word');
    await fillField('Thai text', 'ข้าว');
    await pressControl('Use this one');
    await pressControl('Back');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'ข้าว, kâao, rice' })).toBeOnTheScreen();
  });

  test('removes a word', async () => {
    await pressControl('Remove words');
    await pressControl('Remove ข้าวซอย from the collection');

    expect(screen.getByText('2 words')).toBeOnTheScreen();
  });

  test('cannot be studied with three words', async () => {
    await pressControl('Study');

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test('closes when the collection is deleted', async () => {
    await pressControl('Actions for Food');
    await pressControl('Delete');
    await pressControl('Delete collection');

    expect(screen.getByRole('heading', { name: 'Collections' })).toBeOnTheScreen();
    expect(screen.queryByText('Food')).not.toBeOnTheScreen();
  });
});
