import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { version } from '../../../package.json';
import { Glyph } from '../../components/characters/Glyph';
import { LinkRow } from '../../components/Row';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import licenses from '../../data/licenses.json';

type License = (typeof licenses)[number];

/** Licence files are wrapped for 80 columns. Only their paragraph breaks suit a phone. */
function unwrapLines(text: string): string {
  return text
    .replace(/^-+$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

export function AboutScreen(): ReactNode {
  const [openLicense, setOpenLicense] = useState<License | null>(null);
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenBody className="gap-6 pt-2">
        <View className="flex-row items-center gap-4">
          <View className="h-16 w-16 justify-center rounded-card bg-brand">
            <Glyph glyph="ก" boxSize={72} color="on-brand" />
          </View>
          <View>
            <Typography variant="display">Akson</Typography>
            <Typography color="secondary">Version {version}</Typography>
          </View>
        </View>
        <Section title="Privacy">
          <Typography>
            Akson has no account, adverts or tracking. Your words, recordings and progress stay on
            this phone and in its system backup. The app goes online only when you open Get
            collections.
          </Typography>
        </Section>
        <Section title="Content">
          <Typography>
            The sound clips are a computer voice. The lessons and word lists were written by a
            language model and checked against public dictionaries. No Thai speaker has reviewed
            them.
          </Typography>
        </Section>
        <Section title="Fonts and pictures">
          {licenses.map(license => (
            <LinkRow
              key={license.name}
              title={license.name}
              caption={`${license.usage} · ${license.licenseName}`}
              onPress={() => setOpenLicense(license)}
            />
          ))}
        </Section>
      </ScreenBody>
      {openLicense && (
        <Sheet title={openLicense.name} onClose={() => setOpenLicense(null)}>
          <Typography variant="caption" color="secondary">
            {unwrapLines(openLicense.licenseText)}
          </Typography>
        </Sheet>
      )}
    </Screen>
  );
}
