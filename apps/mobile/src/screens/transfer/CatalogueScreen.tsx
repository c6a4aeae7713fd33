import range from 'lodash/range';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextLink } from '../../components/TextLink';
import { getErrorDetail, TransferErrorNotice } from '../../components/TransferErrorNotice';
import { Typography } from '../../components/Typography';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useStackNavigation } from '../../navigation/routes';
import { CatalogueRow } from './components/CatalogueRow';

const OFFLINE_MESSAGE = 'Connect to the internet to browse new collections';
const SKELETON_ROW_COUNT = 7;

function CatalogueSkeleton(): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading collections"
      className="flex-1 overflow-hidden px-gutter"
    >
      {range(SKELETON_ROW_COUNT).map(index => (
        <View key={index} className="flex-row items-center gap-3 border-b border-line py-2.5">
          <View className="h-12 w-12 rounded-control bg-muted" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-28 rounded-full bg-muted" />
            <View className="h-3 w-40 rounded-full bg-muted" />
          </View>
        </View>
      ))}
    </View>
  );
}

function CatalogueContent(): ReactNode {
  const navigation = useStackNavigation();
  const { entries, isOffline, isRefreshing, refreshError, retryRefresh } = useCatalogue();
  if (entries === undefined) {
    return null;
  }
  if (entries.length > 0) {
    const hasComputerVoice = entries.some(({ voice }) => voice === 'synthetic');
    return (
      <ScreenBody className="gap-3">
        {isOffline && <Notice icon={WifiOff} title={OFFLINE_MESSAGE} />}
        {!isOffline && refreshError && (
          <TransferErrorNotice error={refreshError}>
            <TextLink title="Try again" onPress={retryRefresh} />
          </TransferErrorNotice>
        )}
        <Typography color="secondary">
          Topic sets with voiceover{hasComputerVoice ? ' by a computer voice' : ''}. Download once,
          study anywhere.
        </Typography>
        <View>
          {entries.map(entry => (
            <CatalogueRow
              key={entry.id}
              entry={entry}
              canDownload={!isOffline && !isRefreshing && !refreshError}
            />
          ))}
        </View>
      </ScreenBody>
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        pictures={['satellite-antenna']}
        title={OFFLINE_MESSAGE}
        message="Everything already on your phone still works."
      >
        <Button title="Back to Collections" variant="secondary" onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  if (isRefreshing) {
    return <CatalogueSkeleton />;
  }
  return (
    <EmptyState
      pictures={['satellite-antenna']}
      title={refreshError ? OFFLINE_MESSAGE : 'No collections on offer'}
      message={refreshError ? getErrorDetail(refreshError) : 'Look again another day.'}
    >
      <Button title="Try again" onPress={retryRefresh} />
    </EmptyState>
  );
}

export function CatalogueScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Get collections" />
      <CatalogueContent />
    </Screen>
  );
}
