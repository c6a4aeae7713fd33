import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ColorVariableScope } from '../theme/ThemeProvider';
import { SIZES } from '../theme/tokens';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

const PANEL_STYLE: ViewStyle = { width: '100%', maxWidth: SIZES.content, maxHeight: '88%' };

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/**
 * A bottom sheet, open while it is mounted. iOS cannot present a modal while it dismisses another,
 * so a flow of several steps keeps one Sheet mounted and changes its content.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ColorVariableScope>
        <KeyboardAvoidingView
          behavior="padding"
          className="flex-1 items-center justify-end bg-backdrop"
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0"
          />
          <FadeIn offsetY={48} style={PANEL_STYLE}>
            <View
              className="shrink rounded-t-sheet bg-surface"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center gap-2 pl-gutter pr-2.5 pt-3.5">
                <Typography variant="title" role="heading" numberOfLines={2} className="flex-1">
                  {title}
                </Typography>
                <IconButton icon={X} label="Close" color="secondary" onPress={onClose} />
              </View>
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerClassName="gap-4 px-gutter pb-3 pt-1"
              >
                {children}
              </ScrollView>
            </View>
          </FadeIn>
        </KeyboardAvoidingView>
      </ColorVariableScope>
    </Modal>
  );
}
