import type { ReactNode } from 'react';
import { LinkRow } from '../../components/Row';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/routes';
import { ResetProgressRow } from './components/ResetProgressRow';
import { SoundSettings } from './components/SoundSettings';

const STRICTNESS_OPTIONS = [
  { value: 'lenient', title: 'Lenient' },
  { value: 'normal', title: 'Normal' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', title: 'System' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const showRomanization = useSetting('showRomanization');
  const strictness = useSetting('strictness');
  const theme = useSetting('theme');
  const updateSettings = useUpdateSettings();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenBody className="gap-6 pt-2">
        <Section title="Reading">
          <SwitchRow
            title="Show romanisation"
            isOn={showRomanization}
            onChange={isOn => updateSettings({ showRomanization: isOn })}
          />
          <LinkRow
            title="Romanisation key"
            onPress={() => navigation.navigate('RomanizationKey')}
          />
          <LinkRow title="Tone rules" onPress={() => navigation.navigate('ToneRules')} />
        </Section>
        <Section title="Drawing strictness">
          <SegmentedControl
            label="Drawing strictness"
            options={STRICTNESS_OPTIONS}
            value={strictness}
            onChange={value => updateSettings({ strictness: value })}
          />
        </Section>
        <SoundSettings />
        <Section title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={value => updateSettings({ theme: value })}
          />
        </Section>
        <Section title="Akson">
          <LinkRow title="About" onPress={() => navigation.navigate('About')} />
          <ResetProgressRow />
        </Section>
      </ScreenBody>
    </Screen>
  );
}
