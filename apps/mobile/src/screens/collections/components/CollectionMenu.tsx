import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ActionRow } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { CollectionNameForm } from '../../../components/words/CollectionNameForm';
import type { Collection } from '../../../domain/words/types';
import { useRenameCollection } from '../../../hooks/useCollections';
import { useExportCollection } from '../../../hooks/useTransfer';
import { useStackNavigation } from '../../../navigation/routes';
import { DeleteConfirmation } from './DeleteConfirmation';
import { ExportStatus } from './ExportStatus';

type Page = 'actions' | 'rename' | 'export' | 'delete';

interface CollectionMenuProps {
  collection: Collection;
  /** Adds an Export button beside the menu's own. */
  hasExportButton?: boolean;
  onDeleted?: () => void;
}

/** A button that opens a collection's actions, each as a page of one sheet. */
export function CollectionMenu({
  collection,
  hasExportButton = false,
  onDeleted,
}: CollectionMenuProps): ReactNode {
  const navigation = useStackNavigation();
  const [page, setPage] = useState<Page | null>(null);
  const renameCollection = useRenameCollection(collection.id);
  const exportCollection = useExportCollection();
  const closeSheet = (): void => setPage(null);
  const titles: Record<Page, string> = {
    actions: collection.name,
    rename: 'Rename collection',
    export: 'Export collection',
    delete: `Delete “${collection.name}”?`,
  };

  // The learner may have closed the sheet before the export failed.
  useEffect(() => {
    if (exportCollection.error) {
      setPage('export');
    }
  }, [exportCollection.error]);

  function openSetup(): void {
    closeSheet();
    navigation.navigate('ExerciseSetup', {
      source: { kind: 'collection', collectionId: collection.id },
    });
  }

  function startExport(): void {
    setPage('export');
    exportCollection.run(collection.id, closeSheet);
  }

  return (
    <>
      {hasExportButton && (
        <IconButton icon={Share} label="Export collection" onPress={startExport} />
      )}
      <IconButton
        icon={Ellipsis}
        label={`Actions for ${collection.name}`}
        onPress={() => setPage('actions')}
        className="-mr-2.5"
      />
      {page !== null && (
        <Sheet title={titles[page]} onClose={closeSheet}>
          {page === 'actions' && (
            <View>
              <ActionRow title="Study" icon={GraduationCap} onPress={openSetup} />
              <ActionRow title="Rename" icon={Pencil} onPress={() => setPage('rename')} />
              <ActionRow title="Export" icon={Share} onPress={startExport} />
              <ActionRow
                title="Delete"
                icon={Trash2}
                color="danger"
                onPress={() => setPage('delete')}
              />
            </View>
          )}
          {page === 'rename' && (
            <CollectionNameForm
              initialName={collection.name}
              submitTitle="Save"
              onSubmit={name => renameCollection.run(name, closeSheet)}
            />
          )}
          {page === 'export' && (
            <ExportStatus
              fraction={exportCollection.fraction}
              error={exportCollection.error}
              onRetry={startExport}
            />
          )}
          {page === 'delete' && (
            <DeleteConfirmation
              collection={collection}
              onClose={closeSheet}
              onDeleted={onDeleted}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
