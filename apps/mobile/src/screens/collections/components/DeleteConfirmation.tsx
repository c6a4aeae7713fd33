import type { ReactNode } from 'react';
import { Confirmation } from '../../../components/Confirmation';
import type { Collection } from '../../../domain/words/types';
import { useDeleteCollection, useDeletedWordCount } from '../../../hooks/useCollections';
import { useToast } from '../../../hooks/useToast';
import { formatCount } from '../../../lib/format';

interface DeleteConfirmationProps {
  collection: Collection;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteConfirmation({
  collection,
  onClose,
  onDeleted,
}: DeleteConfirmationProps): ReactNode {
  const deletedWordCount = useDeletedWordCount(collection.id);
  const deleteCollection = useDeleteCollection();
  const showToast = useToast();

  function confirmDeletion(): void {
    onClose();
    deleteCollection.run(collection.id, () => {
      showToast('Collection deleted');
      onDeleted?.();
    });
  }

  if (deletedWordCount === undefined) {
    return null;
  }
  const message =
    deletedWordCount === 0
      ? 'Its words stay in your word list.'
      : `This also deletes ${formatCount(deletedWordCount, 'imported word')} that no other collection holds. Your own and built-in words stay.`;
  return (
    <Confirmation
      message={message}
      confirmTitle="Delete collection"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
