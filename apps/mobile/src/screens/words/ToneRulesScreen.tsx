import { TONE_RULES, type Tone, type ToneCondition } from '@akson/thai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ClassBadge } from '../../components/characters/ClassBadge';
import { ToneContour } from '../../components/reading/ToneContour';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ThaiText } from '../../components/ThaiText';
import { Typography } from '../../components/Typography';
import {
  CONDITION_LABELS,
  CONSONANT_CLASSES,
  describeToneRule,
  TONE_LABELS,
} from '../../domain/reading/labels';

interface ChartRow {
  condition: ToneCondition;
  ending?: { title: string; caption: string };
  mark?: string;
}

const CHART_ROWS: ChartRow[] = [
  { condition: 'live', ending: { title: 'Live', caption: 'no mark' } },
  { condition: 'deadShort', ending: { title: 'Dead', caption: 'short vowel' } },
  { condition: 'deadLong', ending: { title: 'Dead', caption: 'long vowel' } },
  { condition: 'maiEk', mark: '◌่' },
  { condition: 'maiTho', mark: '◌้' },
  { condition: 'maiTri', mark: '◌๊' },
  { condition: 'maiChattawa', mark: '◌๋' },
];

function ToneCell({ tone, label }: { tone: Tone; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={`${label}: ${tone} tone`} className="items-center">
      <ToneContour tone={tone} width={30} />
      <Typography variant="label">{TONE_LABELS[tone]}</Typography>
    </View>
  );
}

function RuleRow({ condition, ending, mark }: ChartRow): ReactNode {
  return (
    <View className="max-h-24 grow flex-row items-center border-b border-line py-1">
      <View className="flex-1">
        {ending && <Typography variant="heading">{ending.title}</Typography>}
        {mark !== undefined && (
          <ThaiText isFixedSize className="-mb-2.5 -mt-1">
            {mark}
          </ThaiText>
        )}
        <Typography variant="caption" color="tertiary">
          {ending?.caption ?? CONDITION_LABELS[condition]}
        </Typography>
      </View>
      {CONSONANT_CLASSES.map(consonantClass => {
        const tone = TONE_RULES[condition][consonantClass];
        return (
          <View key={consonantClass} className="flex-1 items-center">
            {tone ? (
              <ToneCell tone={tone} label={describeToneRule({ consonantClass, condition, tone })} />
            ) : (
              <Typography variant="caption" color="tertiary">
                Not used
              </Typography>
            )}
          </View>
        );
      })}
    </View>
  );
}

export function ToneRulesScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Tone rules" />
      <ScreenBody>
        <View className="flex-row border-b border-line pb-2">
          <View className="flex-1" />
          {CONSONANT_CLASSES.map(consonantClass => (
            <View key={consonantClass} className="flex-1 items-center px-0.5">
              <ClassBadge consonantClass={consonantClass} />
            </View>
          ))}
        </View>
        {CHART_ROWS.map(row => (
          <RuleRow key={row.condition} {...row} />
        ))}
        <Typography variant="caption" color="secondary" className="mt-3">
          A syllable is dead if it ends in a short vowel or a k, t or p sound. Any other is live,
          including am, ai and ao. A tone mark overrides the ending.
        </Typography>
      </ScreenBody>
    </Screen>
  );
}
