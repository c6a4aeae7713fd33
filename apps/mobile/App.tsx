import './global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ToastHost';
import { createQueryClient } from './src/hooks/queryClient';
import { PronouncerContext } from './src/hooks/usePronunciation';
import { SettingsContext, useSetting } from './src/hooks/useSettings';
import { AppRoot } from './src/navigation/AppRoot';
import { createPronouncer } from './src/services/pronouncer';
import { ServicesContext, useServices } from './src/services/ServicesContext';
import type { Services } from './src/services/types';
import { createSettingsStore } from './src/store/settings';
import { ThemeProvider } from './src/theme/ThemeProvider';

function ThemedApp(): ReactNode {
  const { systemAppearance, splashScreen } = useServices();
  const theme = useSetting('theme');
  useEffect(() => {
    systemAppearance.setTheme(theme);
  }, [systemAppearance, theme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider preference={theme}>
          <ErrorBoundary onError={splashScreen.hideSplash}>
            <ToastHost>
              <AppRoot />
            </ToastHost>
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [settingsStore] = useState(() => createSettingsStore(services.keyValueStore));
  const [pronouncer] = useState(() => createPronouncer(services));

  // Android can unmount the root and keep the process, and the cache's timers would outlive it.
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <ServicesContext value={services}>
      <SettingsContext value={settingsStore}>
        <PronouncerContext value={pronouncer}>
          <QueryClientProvider client={queryClient}>
            <ThemedApp />
          </QueryClientProvider>
        </PronouncerContext>
      </SettingsContext>
    </ServicesContext>
  );
}
