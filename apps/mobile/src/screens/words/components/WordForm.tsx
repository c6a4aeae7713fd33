import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { Notice } from '../../../components/Notice';
import { ScreenBody, ScreenFooter } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { CollectionPicker } from '../../../components/words/CollectionPicker';
import { useToast } from '../../../hooks/useToast';
import { useStackNavigation } from '../../../navigation/routes';
import { DeleteWordRow } from './DeleteWordRow';
import { ExistingWords } from './ExistingWords';
import { RecordingField } from './RecordingField';
import { RomanizationField } from './RomanizationField';
import { ThaiField } from './ThaiField';
import { useWordForm, type WordFormSource } from './useWordForm';

interface WordFormProps extends WordFormSource {
  /** Asks for an empty form with the same collections selected. */
  onAddAnother: (collectionIds: string[]) => void;
}

export function WordForm({ onAddAnother, ...source }: WordFormProps): ReactNode {
  const { word } = source;
  const navigation = useStackNavigation();
  const showToast = useToast();
  const [outcome, setOutcome] = useState<'saved' | 'deleted' | null>(null);
  const form = useWordForm(source);
  // An existing word's editor is opened from its detail screen, which closes with it.
  const [screenCount] = useState(word ? 2 : 1);

  // An effect, so that the guard is already inactive when the screen closes.
  useEffect(() => {
    if (outcome !== null) {
      showToast(`Word ${outcome}`);
      navigation.pop(screenCount);
    }
  }, [outcome, navigation, screenCount, showToast]);

  function addAnother(): void {
    showToast('Word saved');
    onAddAnother(form.collectionIds);
  }

  return (
    <>
      {' '}
      <ScreenBody className="gap-5 pt-2">
        <ThaiField control={form.control} />
        {word === null && outcome === null && (
          <ExistingWords
            control={form.control}
            collectionId={form.collectionIds.length === 1 ? form.collectionIds[0] : undefined}
            onAdded={addAnother}
          />
        )}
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
        <View className="flex-row gap-2">
          {word === null && (
            <Button
              title="Save and add another"
              variant="secondary"
              onPress={() => form.submitForm(addAnother)}
              className="shrink"
            />
          )}
          <Button
            title="Save"
            onPress={() => form.submitForm(() => setOutcome('saved'))}
            className="grow"
          />
        </View>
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
