import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '../../../components/Section';
import { ThaiText } from '../../../components/ThaiText';
import { getLesson } from '../../../data/course';

export function LessonWords({ lessonId }: { lessonId: string }): ReactNode {
  return (
    <Section title="You can now read">
      <View className="flex-row flex-wrap gap-2">
        {getLesson(lessonId).words.map(thai => (
          <View key={thai} className="rounded-control bg-brand-subtle px-4 py-1">
            <ThaiText>{thai}</ThaiText>
          </View>
        ))}
      </View>
    </Section>
  );
}
