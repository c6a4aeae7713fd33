import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Typography } from './Typography';

interface ConfirmationProps {
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The content of a Sheet that asks before a destructive action. */
export function Confirmation({
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactNode {
  return (
    <>
      <Typography color="secondary">{message}</Typography>
      <View className="gap-2 pt-1">
        <Button title={confirmTitle} variant="danger" onPress={onConfirm} />
        <Button title={cancelTitle} variant="secondary" onPress={onCancel} />
      </View>
    </>
  );
}
