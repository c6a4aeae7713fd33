import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { DestructiveRow } from '../../../components/DestructiveRow';
import { useDeleteWord } from '../../../hooks/useWords';

export function DeleteWordRow({
  wordId,
  onDeleted,
}: {
  wordId: string;
  onDeleted: () => void;
}): ReactNode {
  const deleteWord = useDeleteWord();
  return (
    <DestructiveRow
      title="Delete word"
      icon={Trash2}
      question="Delete this word?"
      message="It leaves every collection, and its recording goes with it. This can’t be undone."
      confirmTitle="Delete"
      onConfirm={() => deleteWord.run(wordId, onDeleted)}
    />
  );
}
