import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Confirmation } from './Confirmation';
import { Sheet } from './Sheet';

interface LeaveGuardProps {
  isActive: boolean;
  title: string;
  message: string;
  cancelTitle: string;
}

/** Asks before the screen is removed by any means: a button, Android's back, or iOS's swipe. */
export function LeaveGuard({ isActive, title, message, cancelTitle }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, event => {
    setBlockedAction(event.data.action);
    // The action came from a screen above this one, which would hide the question.
    if (!navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
  });

  if (blockedAction === null) {
    return null;
  }
  const closeSheet = (): void => setBlockedAction(null);
  const leaveScreen = (): void => {
    closeSheet();
    navigation.dispatch(blockedAction);
  };
  return (
    <Sheet title={title} onClose={closeSheet}>
      <Confirmation
        message={message}
        confirmTitle="Discard"
        cancelTitle={cancelTitle}
        onConfirm={leaveScreen}
        onCancel={closeSheet}
      />
    </Sheet>
  );
}
