import range from 'lodash/range';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../../components/Chip';
import { Grid } from '../../../components/Grid';
import { LinkRow } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { CollectionOptions } from '../../../components/words/CollectionOptions';
import { COMMON_WORD_COUNT } from '../../../data/commonWordList';
import { describeSource, formatBand } from '../../../domain/practice/labels';
import { BAND_SIZE, type WordSource } from '../../../domain/practice/requests';
import { useCollections } from '../../../hooks/useCollections';

interface WordSourcePickerProps {
  source: WordSource;
  onChange: (source: WordSource) => void;
}

export function WordSourcePicker({ source, onChange }: WordSourcePickerProps): ReactNode {
  const collections = useCollections() ?? [];
  const [isOpen, setIsOpen] = useState(false);

  function selectSource(selectedSource: WordSource): void {
    onChange(selectedSource);
    setIsOpen(false);
  }

  return (
    <>
      <LinkRow
        title={describeSource(source, collections)}
        value="Change"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Words to study" onClose={() => setIsOpen(false)}>
          {collections.length > 0 && (
            <Section title="Your collections">
              <CollectionOptions
                role="radio"
                selectedIds={source.kind === 'collection' ? [source.collectionId] : []}
                onSelect={collectionId => selectSource({ kind: 'collection', collectionId })}
              />
            </Section>
          )}
          <Section title="Common words, most useful first">
            <Grid columnCount={2} gapClassName="gap-x-2">
              {range(COMMON_WORD_COUNT / BAND_SIZE).map(bandIndex => (
                <Chip
                  key={bandIndex}
                  role="radio"
                  title={formatBand(bandIndex)}
                  isSelected={source.kind === 'commonWords' && source.bandIndex === bandIndex}
                  onPress={() => selectSource({ kind: 'commonWords', bandIndex })}
                />
              ))}
            </Grid>
          </Section>
        </Sheet>
      )}
    </>
  );
}
