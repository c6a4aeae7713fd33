import { Appearance } from 'react-native';
import type { SystemAppearance } from '../types';

export const systemAppearance: SystemAppearance = {
  setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
