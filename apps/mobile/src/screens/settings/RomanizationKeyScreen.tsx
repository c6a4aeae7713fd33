import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { ThaiText } from '../../components/ThaiText';
import { Typography } from '../../components/Typography';
import { ROMANIZATION_KEY } from '../../data/course/romanizationKey';

export function RomanizationKeyScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Romanisation key" />
      <ScreenBody className="gap-6">
        <Typography color="secondary">
          An accent shows the tone, a doubled vowel is long, and a hyphen separates syllables.
        </Typography>
        {ROMANIZATION_KEY.map(({ title, entries }) => (
          <Section key={title} title={title}>
            {entries.map(({ symbol, soundHint, exampleThai, exampleRomanization }) => (
              <View
                key={symbol}
                className="flex-row items-center gap-3 border-b border-line pb-2 pt-1"
              >
                <Typography variant="title" className="min-w-16">
                  {symbol}
                </Typography>
                <Typography variant="detail" color="secondary" className="flex-1">
                  {soundHint}
                </Typography>
                <View className="items-end">
                  <ThaiText size="small">{exampleThai}</ThaiText>
                  <Typography variant="caption" color="tertiary">
                    {exampleRomanization}
                  </Typography>
                </View>
              </View>
            ))}
          </Section>
        ))}
      </ScreenBody>
    </Screen>
  );
}
