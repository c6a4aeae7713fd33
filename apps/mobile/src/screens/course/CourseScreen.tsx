import groupBy from 'lodash/groupBy';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { LinearProgress } from '../../components/LinearProgress';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { LESSONS } from '../../data/course';
import type { Lesson } from '../../data/course/types';
import {
  countNewlyReadableWords,
  describeCourseProgress,
  findNextLesson,
  getLessonNumber,
} from '../../domain/course/courseProgress';
import { useStartSession } from '../../hooks/session/useStartSession';
import { useCompletedLessonIds } from '../../hooks/useProgress';
import { formatCount } from '../../lib/format';
import { LessonRow } from './components/LessonRow';

function describeNextLesson(nextLesson: Lesson | undefined): string {
  if (nextLesson === undefined) {
    return 'You have met the whole script. Review keeps it fresh.';
  }
  const wordCount = countNewlyReadableWords(nextLesson);
  return wordCount > 0
    ? `The next one lets you read ${formatCount(wordCount, 'more word')}.`
    : 'The next one rounds out what you can read.';
}

export function CourseScreen(): ReactNode {
  const completedIds = useCompletedLessonIds() ?? [];
  const startSession = useStartSession();
  const nextLesson = findNextLesson(completedIds);
  const nextLessonCaption = useMemo(() => describeNextLesson(nextLesson), [nextLesson]);
  const startLesson = ({ id }: Lesson): void => startSession({ kind: 'lesson', lessonId: id });
  return (
    <Screen>
      <ScreenHeader title="Course" />
      <ScreenBody className="gap-6">
        <View className="gap-1">
          <Typography variant="display">{describeCourseProgress(completedIds)}</Typography>
          <Typography color="secondary" className="mb-3">
            {nextLessonCaption}
          </Typography>
          <LinearProgress label="Course progress" fraction={completedIds.length / LESSONS.length} />
        </View>
        {Object.entries(groupBy(LESSONS, 'unit')).map(([unit, lessons]) => (
          <Section key={unit} title={unit}>
            {lessons.map(lesson => (
              <LessonRow
                key={lesson.id}
                lesson={lesson}
                isNext={lesson === nextLesson}
                isCompleted={completedIds.includes(lesson.id)}
                onPress={() => startLesson(lesson)}
              />
            ))}
          </Section>
        ))}
      </ScreenBody>
      {nextLesson && (
        <ScreenFooter>
          <Button
            title={`Start lesson ${getLessonNumber(nextLesson)}`}
            onPress={() => startLesson(nextLesson)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
