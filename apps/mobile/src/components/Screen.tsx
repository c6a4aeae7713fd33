import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW } from '../theme/tokens';

interface ScreenProps extends PropsWithChildren {
  /** False where a tab bar or a panel of the screen covers the bottom inset. */
  hasBottomInset?: boolean;
}

/** Keeps content clear of the system bars and the keyboard, at a readable width. */
export function Screen({ children, hasBottomInset = true }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return (
    <View className="flex-1 items-center bg-background" style={safeAreaPadding}>
      {/* Edge-to-edge Android does not resize the window for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" className="w-full max-w-content flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScreenBody({
  children,
  className,
}: PropsWithChildren<{ className?: string }>): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName={clsx('grow px-gutter pb-4', className)}
    >
      {children}
    </ScrollView>
  );
}

export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  return <View className="gap-2 px-gutter pb-3 pt-2">{children}</View>;
}

/** Floats over the end of a list, which needs bottom padding to scroll clear of it. */
export function FloatingAction({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="absolute bottom-4 right-gutter rounded-control" style={FLOATING_SHADOW}>
      {children}
    </View>
  );
}
