import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { createRequiredContext } from '../lib/createRequiredContext';
import type { PlayUtterance, Utterance } from '../services/pronouncer';
import { useServices } from '../services/ServicesContext';
import { toUtterance, type Pronounceable } from './toUtterance';
import { useRepository } from './useRepository';
import { useSetting } from './useSettings';
import { useToast } from './useToast';

const [PronouncerContext, usePronouncer] =
  createRequiredContext<PlayUtterance>('PronouncerContext');

export { PronouncerContext };

/** Returns undefined until the speech engine has answered. */
export function useHasThaiVoice(): boolean | undefined {
  const { speech } = useServices();
  return useQuery({
    queryKey: ['hasThaiVoice'],
    queryFn: () => speech.hasThaiVoice().catch(() => false),
    refetchOnWindowFocus: 'always',
    gcTime: Infinity,
  }).data;
}

interface Player {
  playUtterance: (utterance: Utterance) => void;
  stopPlayback: () => void;
}

/** What this hook starts also stops when its component unmounts or its screen loses focus. */
export function usePlayer(): Player {
  const pronounce = usePronouncer();
  const { files } = useRepository();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const stopCurrent = useRef<() => void>(noop);
  const stopPlayback = useCallback(() => stopCurrent.current(), []);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  async function reportFailure(): Promise<void> {
    showToast('This audio couldn’t be played');
    const clearedCount = await files.clearMissingAudio().catch(() => 0);
    if (clearedCount > 0) {
      await queryClient.invalidateQueries({ queryKey: ['words'] });
    }
  }

  return {
    stopPlayback,
    playUtterance(utterance) {
      const { completion, stop } = pronounce(utterance);
      stopCurrent.current = stop;
      completion.catch(reportFailure);
    },
  };
}

/**
 * Returns a function that pronounces `item`, or null if nothing can. With `autoplays`, it also
 * pronounces the item on mount, subject to the autoplay setting.
 */
export function usePronunciation(item: Pronounceable, autoplays: boolean): (() => void) | null {
  const { playUtterance } = usePlayer();
  const hasThaiVoice = useHasThaiVoice();
  const prefersPhoneVoice = useSetting('prefersPhoneVoice');
  const isAutoplayOn = useSetting('autoplayAudio');
  const utterance = toUtterance(item, prefersPhoneVoice && hasThaiVoice === true);
  const playItem = utterance && ((): void => playUtterance(utterance));

  const playAutomatically = useEffectEvent(() => playItem?.());
  const shouldAutoplay =
    autoplays && isAutoplayOn && (!prefersPhoneVoice || hasThaiVoice !== undefined);
  useEffect(() => {
    if (shouldAutoplay) {
      playAutomatically();
    }
  }, [shouldAutoplay]);

  return playItem;
}
