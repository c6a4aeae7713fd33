import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { findNextLesson } from '../../../domain/course/courseProgress';
import type { SessionRequest } from '../../../domain/practice/requests';
import type { Result } from '../../../domain/practice/sessionState';
import { useStartSession } from '../../../hooks/session/useStartSession';
import { useCompletedLessonIds } from '../../../hooks/useProgress';
import { useStackNavigation } from '../../../navigation/routes';

interface SummaryActionsProps {
  request: SessionRequest;
  misses: Result[];
}

export function SummaryActions({ request, misses }: SummaryActionsProps): ReactNode {
  const navigation = useStackNavigation();
  const completedIds = useCompletedLessonIds() ?? [];
  const startSession = useStartSession(session => navigation.replace('Session', { session }));
  const nextLesson =
    request.kind === 'lesson' ? findNextLesson([...completedIds, request.lessonId]) : undefined;
  const hasMisses = misses.length > 0;
  return (
    <>
      {nextLesson && (
        <Button
          title="Next lesson"
          onPress={() => startSession({ kind: 'lesson', lessonId: nextLesson.id })}
        />
      )}
      <View className={nextLesson ? 'flex-row gap-2' : 'gap-2'}>
        {hasMisses && (
          <Button
            title="Repeat missed"
            variant={nextLesson ? 'secondary' : 'primary'}
            onPress={() =>
              startSession({ kind: 'repeat', questions: misses.map(miss => miss.question) })
            }
            className="grow"
          />
        )}
        <Button
          title="Done"
          variant={nextLesson || hasMisses ? 'secondary' : 'primary'}
          onPress={() => (request.kind === 'word' ? navigation.goBack() : navigation.popTo('Home'))}
          className="grow"
        />
      </View>
    </>
  );
}
