import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { LinearProgress } from '../../../components/LinearProgress';
import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import { Typography } from '../../../components/Typography';
import { usePlayer } from '../../../hooks/usePronunciation';
import { RECORDING_LIMIT_MILLISECONDS, type Recording } from '../../../hooks/useRecording';
import { useServices } from '../../../services/ServicesContext';

function formatTime(milliseconds: number): string {
  return `0:${String(Math.floor(milliseconds / 1000)).padStart(2, '0')}`;
}

function RecordingTimer({
  elapsedMilliseconds,
  onStop,
}: {
  elapsedMilliseconds: number;
  onStop: () => void;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Button
        title="Stop"
        label="Stop recording"
        icon={Square}
        variant="danger"
        isCompact
        onPress={onStop}
      />
      <View className="flex-1">
        <LinearProgress
          label="Recording time"
          fraction={elapsedMilliseconds / RECORDING_LIMIT_MILLISECONDS}
        />
      </View>
      <Typography variant="label" color="secondary">
        {formatTime(elapsedMilliseconds)} / {formatTime(RECORDING_LIMIT_MILLISECONDS)}
      </Typography>
    </View>
  );
}

interface RecordingFieldProps {
  recording: Recording;
  audioPath: string | null;
  onRemove: () => void;
}

export function RecordingField({ recording, audioPath, onRemove }: RecordingFieldProps): ReactNode {
  const { microphonePermission } = useServices();
  const { playUtterance, stopPlayback } = usePlayer();
  const { state } = recording;

  function startRecording(): void {
    stopPlayback();
    recording.startRecording();
  }

  function removeAudio(): void {
    stopPlayback();
    onRemove();
  }

  if (state.phase === 'recording') {
    return (
      <RecordingTimer
        elapsedMilliseconds={state.elapsedMilliseconds}
        onStop={recording.stopRecording}
      />
    );
  }
  const isDenied = state.phase === 'denied';
  const recordTitle = audioPath === null ? 'Record' : 'Record again';
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-2">
        {audioPath !== null && (
          <Button
            title="Play"
            label="Play recording"
            icon={Play}
            variant="secondary"
            isCompact
            onPress={() =>
              playUtterance({
                text: '',
                clip: { kind: 'file', path: audioPath },
                allowsPhoneVoice: false,
              })
            }
            className="grow"
          />
        )}
        <Button
          title={isDenied ? 'Microphone access needed' : recordTitle}
          icon={isDenied ? MicOff : Mic}
          variant="secondary"
          isCompact
          onPress={startRecording}
          className="grow"
        />
        {audioPath !== null && (
          <IconButton
            icon={Trash2}
            label="Remove recording"
            color="secondary"
            onPress={removeAudio}
          />
        )}
      </View>
      {isDenied && (
        <View className="flex-row items-center gap-3">
          <Typography variant="caption" color="tertiary" className="flex-1">
            You can save without audio.
          </Typography>
          <TextLink
            title="Open settings"
            hasChevron
            onPress={microphonePermission.openSystemSettings}
          />
        </View>
      )}
      {state.phase === 'failed' && (
        <Notice
          isError
          title="Recording failed — try again"
          detail="Another app may be using the microphone."
        />
      )}
    </View>
  );
}
