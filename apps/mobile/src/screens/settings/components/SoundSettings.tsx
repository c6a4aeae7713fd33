import type { ReactNode } from 'react';
import { LinkRow } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useHasThaiVoice } from '../../../hooks/usePronunciation';
import { useMicrophoneStatus } from '../../../hooks/useRecording';
import { useSetting, useUpdateSettings } from '../../../hooks/useSettings';
import { useServices } from '../../../services/ServicesContext';
import type { PermissionStatus } from '../../../services/types';

const STATUS_LABELS: Record<PermissionStatus, string> = {
  granted: 'Allowed',
  denied: 'Not allowed',
  blocked: 'Not allowed',
  unavailable: 'Not available',
};

export function SoundSettings(): ReactNode {
  const { microphonePermission } = useServices();
  const autoplayAudio = useSetting('autoplayAudio');
  const prefersPhoneVoice = useSetting('prefersPhoneVoice');
  const hasThaiVoice = useHasThaiVoice();
  const microphoneStatus = useMicrophoneStatus();
  const updateSettings = useUpdateSettings();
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
        value={microphoneStatus && STATUS_LABELS[microphoneStatus]}
        onPress={microphonePermission.openSystemSettings}
      />
    </Section>
  );
}
