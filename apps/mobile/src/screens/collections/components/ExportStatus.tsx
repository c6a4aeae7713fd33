import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { LinearProgress } from '../../../components/LinearProgress';
import { TransferErrorNotice } from '../../../components/TransferErrorNotice';
import { Typography } from '../../../components/Typography';

interface ExportStatusProps {
  fraction: number;
  error: Error | null;
  onRetry: () => void;
}

export function ExportStatus({ fraction, error, onRetry }: ExportStatusProps): ReactNode {
  if (error) {
    return (
      <>
        <TransferErrorNotice error={error} />
        <Button title="Try again" variant="secondary" onPress={onRetry} />
      </>
    );
  }
  return (
    <View className="gap-4 pb-6">
      <Typography color="secondary">Putting the words and their audio into one file…</Typography>
      <LinearProgress label="Export progress" fraction={fraction} />
    </View>
  );
}
