import { focusManager, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { openRepository } from '../store/openRepository';
import type { Repository } from '../store/types';

/** Opens the database, then hides the splash screen and reconciles the audio files. */
export function useStartup(): UseQueryResult<Repository> {
  const services = useServices();
  const queryClient = useQueryClient();
  const startup = useQuery({
    queryKey: ['repository'],
    queryFn: () => openRepository(services),
    structuralSharing: false,
    throwOnError: false,
  });
  const { data: repository, isFetched } = startup;

  useEffect(() => {
    if (isFetched) {
      services.splashScreen.hideSplash();
    }
  }, [isFetched, services]);

  useEffect(() => {
    async function reconcileFiles({ files }: Repository): Promise<void> {
      if ((await files.clearMissingAudio()) > 0) {
        await queryClient.invalidateQueries({ queryKey: ['words'] });
      }
      await files.removeUnusedFiles();
    }
    if (repository) {
      // A failure loses nothing, and the next launch tries again.
      reconcileFiles(repository).catch(noop);
    }
  }, [repository, queryClient]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return startup;
}
