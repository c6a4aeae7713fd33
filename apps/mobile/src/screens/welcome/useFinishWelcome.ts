import type { Session } from '../../domain/practice/sessionState';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useStackNavigation } from '../../navigation/routes';

/** The returned function replaces the welcome screens with Home, under `session` if one is given. */
export function useFinishWelcome(): (session?: Session) => void {
  const navigation = useStackNavigation();
  const updateSettings = useUpdateSettings();
  return session => {
    updateSettings({ hasSeenWelcome: true });
    navigation.reset({
      routes: session
        ? [{ name: 'Home' }, { name: 'Session', params: { session } }]
        : [{ name: 'Home' }],
    });
  };
}
