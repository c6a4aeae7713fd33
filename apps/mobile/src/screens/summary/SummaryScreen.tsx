import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StreakBadge } from '../../components/StreakBadge';
import { Typography } from '../../components/Typography';
import { listItemsWithoutMiss, listMisses, type Result } from '../../domain/practice/sessionState';
import { getSubjectId } from '../../domain/practice/steps';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { ScreenProps } from '../../navigation/routes';
import { LessonWords } from './components/LessonWords';
import { MissRow } from './components/MissRow';
import { StrongerItems } from './components/StrongerItems';
import { SummaryActions } from './components/SummaryActions';

const PRAISE_FROM_FRACTION = 0.7;

function getHeadline(results: Result[], correctFraction: number): string {
  if (correctFraction < PRAISE_FROM_FRACTION) {
    return 'Keep going';
  }
  if (results.every(({ question }) => question.kind === 'drawing')) {
    return 'Nicely written';
  }
  return correctFraction === 1 ? 'All correct' : 'Well done';
}

export function SummaryScreen({ route }: ScreenProps<'Summary'>): ReactNode {
  const { request, results } = route.params;
  const isShortScreen = useIsShortScreen();
  const misses = listMisses(results);
  // A lesson's words have their own section.
  const strongerItems = listItemsWithoutMiss(results).filter(
    ({ itemType }) => request.kind !== 'lesson' || itemType === 'character',
  );
  const correctCount = results.filter(({ answer }) => answer.isCorrect).length;
  const correctFraction = correctCount / Math.max(1, results.length);
  return (
    <Screen>
      <ScreenBody className="gap-6 pt-6">
        <View className="items-center gap-3">
          <View accessible role="img" aria-label={`Score: ${correctCount} of ${results.length}`}>
            <ProgressRing
              fraction={correctFraction}
              size={isShortScreen ? 148 : 164}
              thickness={12}
              isAnimated
            >
              <Typography variant="hero">{correctCount}</Typography>
              <Typography variant="heading" color="tertiary">
                of {results.length}
              </Typography>
            </ProgressRing>
          </View>
          <Typography variant="display" role="heading" className="mt-1 text-center">
            {request.kind === 'lesson' ? 'Lesson complete' : getHeadline(results, correctFraction)}
          </Typography>
          <StreakBadge isVerbose />
        </View>
        {request.kind === 'lesson' && <LessonWords lessonId={request.lessonId} />}
        {misses.length > 0 && (
          <Section title="Missed">
            {misses.map(miss => (
              <MissRow key={getSubjectId(miss.question)} {...miss} />
            ))}
          </Section>
        )}
        <StrongerItems items={strongerItems} />
      </ScreenBody>
      <ScreenFooter>
        <SummaryActions request={request} misses={misses} />
      </ScreenFooter>
    </Screen>
  );
}
