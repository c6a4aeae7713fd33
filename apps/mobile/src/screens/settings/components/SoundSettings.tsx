import type { ReactNode } from 'react';
import { LinkRow } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useMicrophone } from '../../../hooks/useMicrophone';
import { useHasThaiVoice } from '../../../hooks/usePronunciation';
import { useSetting, useUpdateSettings } from '../../../hooks/useSettings';
import { useServices } from '../../../services/ServicesContext';
import type { PermissionStatus } from '../../../services/types';

const STATUS_LABELS: Record<PermissionStatus, string> = {
  granted: 'Allowed',
  denied: 'Not allowed yet',
  blocked: 'Not allowed',
  unavailable: 'Not available',
};

export function SoundSettings(): ReactNode {
  const { microphonePermission } = useServices();
  const autoplayAudio = useSetting('autoplayAudio');
  const prefersPhoneVoice = useSetting('prefersPhoneVoice');
  const hasThaiVoice = useHasThaiVoice();
  const { status, requestAccess } = useMicrophone();
  const updateSettings = useUpdateSettings();
  async function changeMicrophoneAccess(): Promise<void> {
    if (status !== 'denied' || (await requestAccess()) === 'blocked') {
      await microphonePermission.openSystemSettings();
    }
  }

  return (
    <Section title="Sound">
      <SwitchRow
        title="Autoplay audio"
        isOn={autoplayAudio}
        onChange={isOn => updateSettings({ autoplayAudio: isOn })}
      />
      <SwitchRow
        title="Use the phone’s Thai voice"
        caption={
          hasThaiVoice === false
            ? 'This phone has none installed, so you hear Akson’s computer voice'
            : 'Speaks in place of Akson’s computer voice'
        }
        isOn={prefersPhoneVoice}
        onChange={isOn => updateSettings({ prefersPhoneVoice: isOn })}
      />
      <LinkRow
        title="Microphone"
        value={status && STATUS_LABELS[status]}
        onPress={changeMicrophoneAccess}
      />
    </Section>
  );
}
