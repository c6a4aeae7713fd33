import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext } from '../hooks/useToast';
import { DURATIONS, FLOATING_SHADOW } from '../theme/tokens';
import { FadeIn } from './FadeIn';
import { Typography } from './Typography';

/** Shows toasts under the header, clear of the keyboard and of a sheet's panel. */
export function ToastHost({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  // An object, so that showing the same message again restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), DURATIONS.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          className="pointer-events-none absolute inset-x-0 px-gutter pt-14"
          style={{ top: insets.top }}
        >
          <FadeIn offsetY={-12}>
            <View
              className="min-h-12 w-full max-w-content justify-center self-center rounded-control bg-inverse px-4 py-2"
              style={FLOATING_SHADOW}
            >
              <Typography variant="control" color="on-inverse">
                {toast.message}
              </Typography>
            </View>
          </FadeIn>
        </View>
      )}
    </ToastContext>
  );
}
