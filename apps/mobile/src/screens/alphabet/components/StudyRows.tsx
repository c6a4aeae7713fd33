import type { ReactNode } from 'react';
import { LinkRow, Row } from '../../../components/Row';
import { ThaiText } from '../../../components/ThaiText';
import { Typography } from '../../../components/Typography';
import {
  describeCourseProgress,
  describeLesson,
  findNextLesson,
} from '../../../domain/course/courseProgress';
import { useStartSession } from '../../../hooks/session/useStartSession';
import { useCompletedLessonIds, useDueCount } from '../../../hooks/useProgress';
import { useSetting } from '../../../hooks/useSettings';
import { formatNumber, joinLabels } from '../../../lib/format';
import { useStackNavigation } from '../../../navigation/routes';

const PREVIEW_GLYPH_COUNT = 4;

export function CourseRow(): ReactNode {
  const navigation = useStackNavigation();
  const completedIds = useCompletedLessonIds() ?? [];
  const lesson = findNextLesson(completedIds);
  // Continue already names the next lesson when the course was the last mode.
  const isCourseLastMode = useSetting('lastMode')?.kind === 'course';
  const title = lesson && !isCourseLastMode ? describeLesson(lesson) : 'Course';
  const caption = describeCourseProgress(completedIds);
  const glyphs = lesson?.glyphs.slice(0, PREVIEW_GLYPH_COUNT).join(' ');
  return (
    <LinkRow
      title={title}
      caption={caption}
      label={joinLabels(title, caption, glyphs)}
      onPress={() => navigation.navigate('Course')}
    >
      {glyphs !== undefined && (
        <ThaiText size="small" isFixedSize>
          {glyphs}
        </ThaiText>
      )}
    </LinkRow>
  );
}

export function ReviewRow(): ReactNode {
  const dueCount = useDueCount() ?? 0;
  const startSession = useStartSession();
  if (dueCount === 0) {
    return (
      <Row title="Review">
        <Typography color="tertiary">Nothing due</Typography>
      </Row>
    );
  }
  return (
    <LinkRow
      title="Review"
      value={`${formatNumber(dueCount)} due`}
      onPress={() => startSession({ kind: 'review' })}
    />
  );
}
