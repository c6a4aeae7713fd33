import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LinearProgress } from '../../components/LinearProgress';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getErrorDetail } from '../../components/TransferErrorNotice';
import { useImportPreview } from '../../hooks/useTransfer';
import type { ScreenProps } from '../../navigation/routes';
import { usePalette } from '../../theme/ThemeProvider';
import { ImportForm } from './components/ImportForm';

export function ImportPreviewScreen({
  route,
  navigation,
}: ScreenProps<'ImportPreview'>): ReactNode {
  const palette = usePalette();
  const { preview, error, fraction } = useImportPreview(route.params.path);
  return (
    <Screen>
      <ScreenHeader title="Import collection" />
      {preview && <ImportForm preview={preview} />}
      {error && (
        <EmptyState pictures={['warning']} title={error.message} message={getErrorDetail(error)}>
          <Button title="Go back" onPress={navigation.goBack} />
        </EmptyState>
      )}
      {!preview && !error && (
        <EmptyState
          pictures={['page-facing-up']}
          title="Reading the file…"
          message="Nothing is added until you confirm."
        >
          <LinearProgress label="Reading progress" fraction={fraction} />
          {/* A native spinner keeps turning while the JSON parse blocks the JavaScript thread. */}
          <ActivityIndicator aria-label="Reading" color={palette.tertiary} className="mt-3" />
        </EmptyState>
      )}
    </Screen>
  );
}
