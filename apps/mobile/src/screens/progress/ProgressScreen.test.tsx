import { screen } from '@testing-library/react-native';
import { answerOnce } from '../../../test/fixtures/createTestStore';
import { getCharacterItems } from '../../../test/fixtures/practiceFixtures';
import { openTab, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

beforeEach(async () => {
  await renderApp({
    async arrange({ repository }) {
      const [masteredItem, excludedItem] = getCharacterItems('ด ◌ี');
      for (let answerIndex = 0; answerIndex < 5; answerIndex++) {
        await answerOnce(repository, { itemId: masteredItem.itemId });
      }
      await repository.progress.setCharactersExcluded([excludedItem.itemId], true);
      const [word] = await repository.words.getCommonWordsBySpelling(['ดี']);
      await answerOnce(repository, { itemType: 'word', itemId: word.id });
    },
  });
  await openTab('Progress');
});

test('shows the streak, the mastered characters and the studied words', () => {
  expect(screen.getByLabelText('Day streak: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mastered: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Words studied: 1')).toBeOnTheScreen();
});

test('shows the answers of each day', () => {
  expect(screen.getByLabelText('Friday: 6 answers')).toBeOnTheScreen();
});

test('shows the mastery of each character', () => {
  expect(screen.getByLabelText('ด, dɔɔ dèk: 83% mastery')).toBeOnTheScreen();
});

test('opens the words that need only mastered and excluded characters', async () => {
  await pressControl(/^You can read \d of the 2,000 most common words/);

  expect(screen.getByRole('button', { name: /^ดี, / })).toBeOnTheScreen();
});

test('is empty after Reset progress', async () => {
  await pressControl('Settings');
  await pressControl('Reset progress');
  await pressControl('Reset');
  await pressControl('Back');

  expect(screen.getByLabelText('0-day streak')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mastered: 0')).toBeOnTheScreen();
});
