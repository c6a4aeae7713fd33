import type { ReactNode } from 'react';
import { DestructiveRow } from '../../../components/DestructiveRow';
import { useResetProgress } from '../../../hooks/useProgress';
import { useToast } from '../../../hooks/useToast';

export function ResetProgressRow(): ReactNode {
  const resetProgress = useResetProgress();
  const showToast = useToast();
  return (
    <DestructiveRow
      title="Reset progress"
      question="Reset all progress?"
      message="Your answers, mastery, streak, reviews and lessons start again from nothing. Your words, collections and settings stay. This can’t be undone."
      confirmTitle="Reset"
      onConfirm={() => resetProgress.run(undefined, () => showToast('Progress reset'))}
    />
  );
}
