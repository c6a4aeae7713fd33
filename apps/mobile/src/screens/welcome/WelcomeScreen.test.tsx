import { screen } from '@testing-library/react-native';
import { leaveSession, pressControl } from '../../../test/interactions';
import { renderApp, restartApp, type TestApp } from '../../../test/renderApp';

let app: TestApp;

beforeEach(async () => {
  app = await renderApp({ settings: { hasSeenWelcome: false } });
});

test('a beginner starts lesson 1, which Continue then offers', async () => {
  await pressControl('I’m new to Thai script');
  await leaveSession();

  expect(screen.getByRole('button', { name: /^Continue, Lesson 1/ })).toBeOnTheScreen();
});

test('the letters that a learner knows become excluded', async () => {
  await pressControl('I know some letters');
  await pressControl('ก, gɔɔ gài', 'checkbox');
  await pressControl('Done');

  expect(screen.getByLabelText('ก, gɔɔ gài, mastery 0%, excluded')).toBeOnTheScreen();
});

test('the known letters can be left empty', async () => {
  await pressControl('I know some letters');
  await pressControl('Done');

  expect(screen.getByText('44 of 44 included')).toBeOnTheScreen();
});

test('the welcome does not return after Skip', async () => {
  await pressControl('Skip');

  await restartApp(app);

  expect(screen.getByRole('button', { name: 'Alphabet' })).toBeSelected();
});
