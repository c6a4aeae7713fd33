import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { ThaiText } from '../../../components/ThaiText';
import { Typography } from '../../../components/Typography';
import type { Lesson } from '../../../data/course/types';
import { describeLesson, getLessonNumber } from '../../../domain/course/courseProgress';
import { joinLabels } from '../../../lib/format';

interface LessonRowProps {
  lesson: Lesson;
  isNext: boolean;
  isCompleted: boolean;
  onPress: () => void;
}

export function LessonRow({ lesson, isNext, isCompleted, onPress }: LessonRowProps): ReactNode {
  return (
    <PressableSurface
      label={joinLabels(
        describeLesson(lesson),
        ...lesson.glyphs,
        isCompleted && 'done',
        isNext && 'next',
      )}
      onPress={onPress}
      className={clsx(
        '-mx-2.5 flex-row items-center gap-3.5 rounded-card px-2.5 pb-1.5 pt-2.5',
        isNext && 'bg-brand-subtle',
      )}
    >
      <View
        className={clsx(
          'h-9 w-9 items-center justify-center rounded-full',
          isNext && 'bg-brand',
          isCompleted && 'bg-muted',
          !isNext && !isCompleted && 'border border-guide',
        )}
      >
        {isCompleted ? (
          <Icon icon={Check} size={18} color="brand" />
        ) : (
          <Typography variant="control" color={isNext ? 'on-brand' : 'secondary'}>
            {getLessonNumber(lesson)}
          </Typography>
        )}
      </View>
      <View className="flex-1">
        <Typography variant="heading">{lesson.title}</Typography>
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          {lesson.glyphs.map(glyph => (
            <ThaiText key={glyph} size="small" color="secondary">
              {glyph}
            </ThaiText>
          ))}
        </View>
      </View>
      <Icon icon={ChevronRight} size={20} color={isNext ? 'brand' : 'tertiary'} />
    </PressableSurface>
  );
}
