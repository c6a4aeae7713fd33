import BootSplash from 'react-native-bootsplash';
import { splashScreen } from './splashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => undefined) }));

test('fades the splash screen out', async () => {
  await splashScreen.hideSplash();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
