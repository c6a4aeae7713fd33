import { Appearance } from 'react-native';
import { systemAppearance } from './systemAppearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the %s theme sets the color scheme to %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemAppearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
