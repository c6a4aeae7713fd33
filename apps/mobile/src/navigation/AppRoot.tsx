import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { RepositoryContext } from '../hooks/useRepository';
import { useStartup } from '../hooks/useStartup';
import { StartupErrorScreen } from '../screens/startup/StartupErrorScreen';
import { useActiveScheme } from '../theme/ThemeProvider';
import { PALETTES } from '../theme/tokens';
import { AppStack } from './AppStack';

/** The navigator paints this background during transitions. */
function useNavigationTheme(): Theme {
  const scheme = useActiveScheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: PALETTES[scheme].background },
    }),
    [scheme],
  );
}

/** Shows the screens once the database is open. */
export function AppRoot(): ReactNode {
  const { data: repository, error, refetch } = useStartup();
  const theme = useNavigationTheme();
  if (repository === undefined) {
    return error ? <StartupErrorScreen error={error} onRetry={refetch} /> : <Screen />;
  }
  return (
    <RepositoryContext value={repository}>
      <NavigationContainer theme={theme}>
        <AppStack />
      </NavigationContainer>
    </RepositoryContext>
  );
}
