import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { Typography } from '../../../components/Typography';
import { describeLesson, findNextLesson } from '../../../domain/course/courseProgress';
import { describeSource, EXERCISE_LABELS } from '../../../domain/practice/labels';
import type { PracticeRequest } from '../../../domain/practice/requests';
import { useStartSession } from '../../../hooks/session/useStartSession';
import { useCollections } from '../../../hooks/useCollections';
import { useCompletedLessonIds } from '../../../hooks/useProgress';
import { useSetting } from '../../../hooks/useSettings';

const FIRST_PRACTICE: PracticeRequest = {
  kind: 'practice',
  exerciseType: 'trace',
  source: { kind: 'characters', characterKinds: ['consonant'] },
  length: 10,
};

export function ContinueCard(): ReactNode {
  const lastMode = useSetting('lastMode');
  const completedIds = useCompletedLessonIds() ?? [];
  const collections = useCollections();
  const startSession = useStartSession();

  const lesson = lastMode?.kind === 'course' ? findNextLesson(completedIds) : undefined;
  const practice = lastMode?.kind === 'practice' ? lastMode : FIRST_PRACTICE;
  const practiceCaption =
    lastMode === null
      ? 'Your first practice: trace 10 letters'
      : `${EXERCISE_LABELS[practice.exerciseType]} · ${describeSource(practice.source, collections)} · ${practice.length} items`;
  const caption = lesson ? describeLesson(lesson) : practiceCaption;

  return (
    <PressableSurface
      label={`Continue, ${caption}`}
      onPress={() => startSession(lesson ? { kind: 'lesson', lessonId: lesson.id } : practice)}
      className="flex-row items-center gap-3 rounded-card bg-brand p-4"
    >
      <View className="flex-1">
        <Typography variant="title" color="on-brand">
          Continue
        </Typography>
        <Typography color="on-brand" numberOfLines={2}>
          {caption}
        </Typography>
      </View>
      <View className="h-10 w-10 items-center justify-center rounded-full bg-on-brand">
        <Icon icon={ChevronRight} color="brand" />
      </View>
    </PressableSurface>
  );
}
