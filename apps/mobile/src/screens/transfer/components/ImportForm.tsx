import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { LinearProgress } from '../../../components/LinearProgress';
import { OptionRow } from '../../../components/OptionRow';
import { PictureTile } from '../../../components/Picture';
import { ScreenBody, ScreenFooter } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Statistics } from '../../../components/Statistics';
import { TransferErrorNotice } from '../../../components/TransferErrorNotice';
import { Typography } from '../../../components/Typography';
import { CollectionOptions } from '../../../components/words/CollectionOptions';
import { getCollectionPictureName } from '../../../data/pictures/topicPictures';
import { useCollections } from '../../../hooks/useCollections';
import { useToast } from '../../../hooks/useToast';
import { useImportCollection } from '../../../hooks/useTransfer';
import { formatCount, formatNumber } from '../../../lib/format';
import { useStackNavigation } from '../../../navigation/routes';
import type { ImportTarget } from '../../../store/types';
import type { ImportPreview } from '../../../transfer/importCollection';

function FileSummary({ preview }: { preview: ImportPreview }): ReactNode {
  return (
    <View className="gap-3">
      <View className="mb-1 flex-row items-center gap-3">
        <PictureTile name={getCollectionPictureName(null, preview.file.topic)} />
        <Typography variant="display" numberOfLines={3} className="flex-1">
          {preview.name}
        </Typography>
      </View>
      <Statistics
        items={[
          { label: 'Words', value: formatNumber(preview.wordCount) },
          { label: 'With audio', value: formatNumber(preview.audioCount) },
          { label: 'Duplicates', value: formatNumber(preview.duplicateCount) },
        ]}
      />
      {preview.duplicateCount > 0 && (
        <Typography variant="caption" color="tertiary">
          Duplicates are already among your own or the built-in words. They are linked, not copied,
          and keep any audio they have.
        </Typography>
      )}
    </View>
  );
}

export function ImportForm({ preview }: { preview: ImportPreview }): ReactNode {
  const navigation = useStackNavigation();
  const showToast = useToast();
  const collections = useCollections();
  const importFile = useImportCollection(preview.file);
  const [target, setTarget] = useState<ImportTarget>({ kind: 'new' });
  const defaultMergeId = (preview.sameNameCollection ?? collections?.at(0))?.id;
  const selectMergeTarget = (collectionId: string): void =>
    setTarget({ kind: 'merge', collectionId });

  function confirmImport(): void {
    importFile.run(target, ({ id }) => {
      showToast(`Imported ${formatCount(preview.wordCount, 'word')}`);
      if (navigation.isFocused()) {
        navigation.replace('CollectionDetail', { collectionId: id });
      }
    });
  }

  return (
    <>
      <ScreenBody className="gap-6 pt-2">
        <FileSummary preview={preview} />
        <Section title="Where the words go">
          <OptionRow
            role="radio"
            title="Import as new"
            isSelected={target.kind === 'new'}
            onPress={() => setTarget({ kind: 'new' })}
          />
          {defaultMergeId !== undefined && (
            <OptionRow
              role="radio"
              title="Merge into existing"
              isSelected={target.kind === 'merge'}
              onPress={() => selectMergeTarget(defaultMergeId)}
            />
          )}
        </Section>
        {target.kind === 'merge' && (
          <Section title="Merge into">
            <CollectionOptions
              role="radio"
              selectedIds={[target.collectionId]}
              onSelect={selectMergeTarget}
            />
          </Section>
        )}
      </ScreenBody>
      <ScreenFooter>
        {importFile.error && <TransferErrorNotice error={importFile.error} />}
        {importFile.isPending && (
          <LinearProgress label="Import progress" fraction={importFile.fraction} />
        )}
        <Button
          title={importFile.isPending ? 'Importing…' : 'Import'}
          isDisabled={importFile.isPending}
          onPress={confirmImport}
        />
      </ScreenFooter>
    </>
  );
}
