import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { WordList } from '../../components/words/WordList';
import { useReadableWordIndices } from '../../hooks/useProgress';
import { useCommonWords } from '../../hooks/useWords';
import { formatCount } from '../../lib/format';
import type { ScreenProps } from '../../navigation/routes';

export function ReadableWordsScreen({ navigation }: ScreenProps<'ReadableWords'>): ReactNode {
  const rankIndices = useReadableWordIndices() ?? [];
  const words = useCommonWords(rankIndices);
  return (
    <Screen>
      <ScreenHeader title="Words you can read" />
      {rankIndices.length === 0 ? (
        <EmptyState
          pictures={['seedling']}
          title="No words yet"
          message="A word appears here once you have mastered all of its characters."
        >
          <Button title="Open the course" onPress={() => navigation.navigate('Course')} />
        </EmptyState>
      ) : (
        <WordList
          words={words}
          header={
            <Typography color="secondary" className="mb-2">
              {formatCount(rankIndices.length, 'common word')} written only with characters that you
              have mastered or marked as known.
            </Typography>
          }
        />
      )}
    </Screen>
  );
}
