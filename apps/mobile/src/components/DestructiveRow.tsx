import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { Confirmation } from './Confirmation';
import { ActionRow } from './Row';
import { Sheet } from './Sheet';

interface DestructiveRowProps {
  title: string;
  icon?: LucideIcon;
  question: string;
  message: string;
  confirmTitle: string;
  onConfirm: () => void;
}

/** An action that asks `question` in a sheet before it runs. */
export function DestructiveRow({
  title,
  icon,
  question,
  message,
  confirmTitle,
  onConfirm,
}: DestructiveRowProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  function confirmAction(): void {
    closeSheet();
    onConfirm();
  }

  return (
    <>
      <ActionRow title={title} icon={icon} color="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Sheet title={question} onClose={closeSheet}>
          <Confirmation
            message={message}
            confirmTitle={confirmTitle}
            onConfirm={confirmAction}
            onCancel={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
