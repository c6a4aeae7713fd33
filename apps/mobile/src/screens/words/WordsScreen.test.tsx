import { screen } from '@testing-library/react-native';
import { addFoodCollection } from '../../../test/fixtures/appFixtures';
import { fillField, openTab, pressControl } from '../../../test/interactions';
import { renderApp, restartApp, type TestApp } from '../../../test/renderApp';

let app: TestApp;

beforeEach(async () => {
  app = await renderApp({ arrange: addFoodCollection });
  await openTab('Words');
});

test('finds a word by a romanisation typed on a plain keyboard', async () => {
  await fillField('Search words', 'chang');

  expect(screen.getByRole('button', { name: /^ช้าง, .*elephant/ })).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await fillField('Search words', 'zzzz');

  expect(screen.getByText('No words found')).toBeOnTheScreen();
});

test('filters by collection', async () => {
  await pressControl('Filter by collection');
  await pressControl('Food', 'radio');

  expect(screen.getAllByLabelText(/^[\u0E00-\u0E7F]+, /)).toHaveLength(3);
});

test('hides the speaker icon of a word whose audio file is missing', async () => {
  expect(screen.getByRole('button', { name: 'Play ขนมครก' })).toBeOnTheScreen();
  await app.services.fileSystem.removePath('/documents/audio');

  await restartApp(app);
  await openTab('Words');

  expect(screen.queryByRole('button', { name: 'Play ขนมครก' })).not.toBeOnTheScreen();
});

describe('the detail of a built-in word', () => {
  beforeEach(async () => {
    await fillField('Search words', 'ข้าว');
    await pressControl(/^ข้าว, /);
  });

  test('has no Edit button', () => {
    expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
  });

  test('gives the tone and its rule', () => {
    expect(
      screen.getByRole('button', { name: /^Falling tone. High class \+ máai-too/ }),
    ).toBeOnTheScreen();
  });

  test('opens the detail of one of its letters', async () => {
    await pressControl('ข, k, First consonant, High class');

    expect(screen.getByText('kɔ̌ɔ kài · egg')).toBeOnTheScreen();
  });

  test('adds the word to a collection', async () => {
    await pressControl('Add to a collection');
    await pressControl('Food', 'checkbox');

    expect(screen.getByText('4 words')).toBeOnTheScreen();
  });
});

test('the detail of an own word labels its reading as worked out', async () => {
  await pressControl(/^ข้าวซอย, .*curry noodles/);

  expect(screen.getByText(/^Worked out from the spelling/)).toBeOnTheScreen();
});

describe('with the romanisation hidden', () => {
  beforeEach(async () => {
    await pressControl('Settings');
    await pressControl('Show romanisation', 'switch');
    await pressControl('Back');
    await fillField('Search words', 'ข้าว');
  });

  test('a row omits it', () => {
    expect(screen.getByRole('button', { name: /^ข้าว, / })).toHaveTextContent('ข้าวrice');
  });

  test('the detail omits it', async () => {
    await pressControl(/^ข้าว, /);

    expect(screen.queryByText('kâao')).not.toBeOnTheScreen();
  });
});
