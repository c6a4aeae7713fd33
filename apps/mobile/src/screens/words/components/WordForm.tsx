import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { Notice } from '../../../components/Notice';
import { ScreenBody, ScreenFooter } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { CollectionPicker } from '../../../components/words/CollectionPicker';
import type { Word } from '../../../domain/words/types';
import { useToast } from '../../../hooks/useToast';
import { useStackNavigation } from '../../../navigation/routes';
import { DeleteWordRow } from './DeleteWordRow';
import { RecordingField } from './RecordingField';
import { RomanizationField } from './RomanizationField';
import { ThaiField } from './ThaiField';
import { useWordForm } from './useWordForm';

interface WordFormProps {
  /** Null for a new word. */
  word: Word | null;
  initialCollectionIds: string[];
}

export function WordForm({ word, initialCollectionIds }: WordFormProps): ReactNode {
  const navigation = useStackNavigation();
  const showToast = useToast();
  const [outcome, setOutcome] = useState<'saved' | 'deleted' | null>(null);
  const form = useWordForm(word, initialCollectionIds, () => setOutcome('saved'));
  // An existing word's editor is opened from its detail screen, which closes with it.
  const [screenCount] = useState(word ? 2 : 1);

  // An effect, so that the guard is already inactive when the screen closes.
  useEffect(() => {
    if (outcome !== null) {
      showToast(`Word ${outcome}`);
      navigation.pop(screenCount);
    }
  }, [outcome, navigation, screenCount, showToast]);

  return (
    <>
      <ScreenBody className="gap-5 pt-2">
        <ThaiField control={form.control} />
        <FormField
          control={form.control}
          name="meaning"
          label="Meaning"
          multiline
          autoCapitalize="none"
        />
        <RomanizationField control={form.control} />
        <Section title="Audio (optional)">
          <RecordingField
            recording={form.recording}
            audioPath={form.audioPath}
            onRemove={form.removeAudio}
          />
        </Section>
        <Section title="Collections">
          <CollectionPicker selectedIds={form.collectionIds} onToggle={form.toggleCollection} />
        </Section>
        {word?.source === 'user' && (
          <DeleteWordRow wordId={word.id} onDeleted={() => setOutcome('deleted')} />
        )}
      </ScreenBody>
      <ScreenFooter>
        {form.saveErrorMessage !== null && <Notice isError title={form.saveErrorMessage} />}
        <Button title="Save" onPress={form.submitForm} />
      </ScreenFooter>
      <LeaveGuard
        isActive={form.hasChanges && outcome === null}
        title="Discard your changes?"
        message="What you typed or recorded here hasn’t been saved."
        cancelTitle="Keep editing"
      />
    </>
  );
}
