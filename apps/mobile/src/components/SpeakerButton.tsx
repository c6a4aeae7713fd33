import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import type { Pronounceable } from '../hooks/toUtterance';
import { usePronunciation } from '../hooks/usePronunciation';
import { IconButton } from './IconButton';

interface SpeakerButtonProps {
  item: Pronounceable;
  label?: string;
  autoplays?: boolean;
  /** True for the bare icon that rows use. */
  isPlain?: boolean;
}

/** Renders nothing if neither a clip nor the phone's voice can pronounce `item`. */
export function SpeakerButton({
  item,
  label = 'Play sound',
  autoplays = false,
  isPlain = false,
}: SpeakerButtonProps): ReactNode {
  const playItem = usePronunciation(item, autoplays);
  return (
    playItem && (
      <IconButton
        icon={Volume2}
        label={label}
        onPress={playItem}
        color={isPlain ? 'secondary' : 'primary'}
        className={isPlain ? '-mr-2' : 'bg-muted'}
      />
    )
  );
}
