import { AppState, Linking } from 'react-native';
import type { IncomingFiles } from '../types';
import { copyToCache } from './copyToCache';

const FILE_URL_PATTERN = /^(content|file):/;

export function createIncomingFiles(): IncomingFiles {
  // getInitialURL returns the same URL on every call, so a second subscriber would report it again.
  let isInitialUrlHandled = false;

  return {
    subscribe(onFile, onError) {
      let isSubscribed = true;

      function reportFile(url: string | null | undefined): void {
        if (url && FILE_URL_PATTERN.test(url)) {
          copyToCache(url).then(onFile, onError);
        }
      }

      Linking.getInitialURL().then(url => {
        if (isSubscribed && !isInitialUrlHandled) {
          isInitialUrlHandled = true;
          reportFile(url);
        }
      }, onError);
      const subscription = Linking.addEventListener('url', ({ url }) => reportFile(url));

      return () => {
        isSubscribed = false;
        subscription.remove();
        // Android has destroyed the activity but kept the process. The next activity has its own URL.
        if (AppState.currentState === 'background') {
          isInitialUrlHandled = false;
        }
      };
    },
  };
}
