import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { LinearProgress } from '../../../components/LinearProgress';
import { PictureTile } from '../../../components/Picture';
import { PressableSurface } from '../../../components/PressableSurface';
import { TransferErrorNotice } from '../../../components/TransferErrorNotice';
import { Typography } from '../../../components/Typography';
import { getCollectionPictureName } from '../../../data/pictures/topicPictures';
import { useDownload } from '../../../hooks/useCatalogue';
import { formatCount, formatFileSize, formatPercent } from '../../../lib/format';
import { useStackNavigation } from '../../../navigation/routes';
import type { CachedCatalogueEntry } from '../../../store/types';

function DownloadedLink({
  title,
  collectionId,
}: {
  title: string;
  collectionId: string;
}): ReactNode {
  const navigation = useStackNavigation();
  return (
    <PressableSurface
      label={`Downloaded. Open ${title}`}
      onPress={() => navigation.navigate('CollectionDetail', { collectionId })}
      className="min-h-target flex-row items-center gap-1"
    >
      <Icon icon={Check} size={16} color="brand" />
      <Typography variant="label" color="secondary">
        Downloaded
      </Typography>
    </PressableSurface>
  );
}

function DownloadProgress({ title, fraction }: { title: string; fraction: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <LinearProgress label={`Downloading ${title}`} fraction={fraction} />
      </View>
      <Typography variant="caption" color="tertiary" className="min-w-9 text-right">
        {formatPercent(fraction)}
      </Typography>
    </View>
  );
}

interface CatalogueRowProps {
  entry: CachedCatalogueEntry;
  canDownload: boolean;
}

export function CatalogueRow({ entry, canDownload }: CatalogueRowProps): ReactNode {
  const { id, title, topic, wordCount, sizeBytes, version, installedVersion, collectionId } = entry;
  const { fraction, error, startDownload, cancelDownload } = useDownload(entry);

  function renderAction(): ReactNode {
    if (fraction !== null) {
      return (
        <IconButton
          icon={X}
          label={`Cancel download of ${title}`}
          color="secondary"
          onPress={cancelDownload}
          className="-mr-2.5"
        />
      );
    }
    const hasUpdate = installedVersion !== null && installedVersion < version;
    if (collectionId !== null && !hasUpdate) {
      return <DownloadedLink title={title} collectionId={collectionId} />;
    }
    const action = hasUpdate ? 'Update' : 'Download';
    return (
      <Button
        title={action}
        label={`${action} ${title}`}
        variant={hasUpdate ? 'subtle' : 'secondary'}
        isCompact
        isDisabled={!canDownload}
        onPress={startDownload}
      />
    );
  }

  return (
    <View className="gap-2 border-b border-line py-3">
      <View className="flex-row items-center gap-2.5">
        <PictureTile name={getCollectionPictureName(id, topic)} />
        <View className="flex-1 gap-0.5">
          <Typography variant="heading">{title}</Typography>
          {fraction === null ? (
            <Typography variant="caption" color="tertiary">
              {topic} · {formatCount(wordCount, 'word')} · {formatFileSize(sizeBytes)}
            </Typography>
          ) : (
            <DownloadProgress title={title} fraction={fraction} />
          )}
        </View>
        {renderAction()}
      </View>
      {error && <TransferErrorNotice error={error} />}
    </View>
  );
}
