import { clsx } from 'clsx';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import type { DailyActivity } from '../../../domain/progress/types';
import { formatCount } from '../../../lib/format';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MINIMUM_BAR_HEIGHT = 4;
const MAXIMUM_BAR_HEIGHT = 72;

/** `days` ends with today. */
export function WeekChart({ days }: { days: DailyActivity[] }): ReactNode {
  const highestCount = Math.max(1, ...days.map(day => day.answerCount));
  return (
    <View className="flex-row items-end gap-3">
      {days.map(({ date, answerCount }, index) => {
        const weekday = WEEKDAYS[parseISO(date).getDay()];
        const isToday = index === days.length - 1;
        const height = Math.max(
          MINIMUM_BAR_HEIGHT,
          (MAXIMUM_BAR_HEIGHT * answerCount) / highestCount,
        );
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${weekday}: ${formatCount(answerCount, 'answer')}`}
            className="flex-1 items-center gap-1"
          >
            <Typography variant="caption" color="tertiary">
              {answerCount}
            </Typography>
            <View
              className={clsx('self-stretch rounded-tag', isToday ? 'bg-progress' : 'bg-guide')}
              style={{ height }}
            />
            <Typography
              variant={isToday ? 'label' : 'caption'}
              color={isToday ? 'primary' : 'tertiary'}
              className="min-h-5"
            >
              {weekday[0]}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}
