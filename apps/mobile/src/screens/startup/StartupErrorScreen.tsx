import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { NewerDatabaseError } from '../../store/errors';

export function StartupErrorScreen({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactNode {
  const advice =
    error instanceof NewerDatabaseError
      ? 'It was saved by a newer version, so update the app.'
      : 'If your phone is short of storage, free some and try again.';
  return (
    <Screen>
      <EmptyState
        pictures={['warning']}
        title="Akson couldn’t open your data"
        message={`Nothing has been deleted. ${advice}`}
      >
        <Button title="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
