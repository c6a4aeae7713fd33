import { screen } from '@testing-library/react-native';
import { pressControl } from '../../test/interactions';
import { renderApp, restartApp } from '../../test/renderApp';
import { commonWordList } from '../data/commonWordList';
import * as strokes from '../data/strokes';
import * as appStack from './AppStack';

function renderWithFailingDatabase() {
  return renderApp({
    arrange: ({ services }) =>
      jest
        .spyOn(services.sqlDriver, 'openConnection')
        .mockRejectedValueOnce(new Error('SQLITE_IOERR')),
  });
}

test('a database that cannot open offers a retry', async () => {
  await renderWithFailingDatabase();
  expect(screen.getByText('Akson couldn’t open your data')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(screen.getByText('0 answers today')).toBeOnTheScreen();
});

test('the splash screen hides even when the database cannot open', async () => {
  const { services } = await renderWithFailingDatabase();

  expect(services.splashScreen.hideSplash).toHaveBeenCalledTimes(1);
});

test('the splash screen hides when the first render of the screens throws', async () => {
  // React logs the error that the boundary catches.
  const logError = jest.mocked(console.error).mockImplementationOnce(() => {});

  const renderStack = jest.spyOn(appStack, 'AppStack').mockImplementation(() => {
    throw new Error('AppStack failed to render');
  });

  const { services } = await renderApp();
  renderStack.mockRestore();
  logError.mockClear();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(services.splashScreen.hideSplash).toHaveBeenCalled();
});

test('an ordinary launch loads no word list, audio or stroke template', async () => {
  const app = await renderApp();
  const loadWords = jest.spyOn(commonWordList, 'loadWords');
  const getStrokeTemplate = jest.spyOn(strokes, 'getStrokeTemplate');

  await restartApp(app);

  expect(loadWords).not.toHaveBeenCalled();
  expect(getStrokeTemplate).not.toHaveBeenCalled();
  expect(app.services.audioPlayer.playClip).not.toHaveBeenCalled();
});

test('the Dark theme recolours the text', async () => {
  await renderApp();
  await pressControl('Settings');

  await pressControl('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F2F2F4' });
});
