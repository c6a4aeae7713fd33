import type { CollectionFile } from '@akson/collection-format';
import { useQuery } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useEffect, useEffectEvent, useState } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { Collection } from '../domain/words/types';
import { useServices } from '../services/ServicesContext';
import type { LocalFile } from '../services/types';
import type { ImportTarget } from '../store/types';
import { exportCollection } from '../transfer/exportCollection';
import { importCollection, previewImport, type ImportPreview } from '../transfer/importCollection';
import { useRepository, useRepositoryMutation, type Mutation } from './useRepository';
import { useToast } from './useToast';

const OPEN_FAILED_MESSAGE = 'Couldn’t open that file. It may be empty or unavailable.';

/** Files that await their preview, by path. Route parameters must be serialisable; a LocalFile is not. */
const pendingFiles = new Map<string, LocalFile>();

function useOpenImportPreview(): (file: LocalFile) => void {
  const navigation = useNavigation();
  return file => {
    pendingFiles.set(file.path, file);
    navigation.dispatch(StackActions.push('ImportPreview', { path: file.path }));
  };
}

export function usePickImportFile(): () => Promise<void> {
  const { documentPicker } = useServices();
  const openImportPreview = useOpenImportPreview();
  const showToast = useToast();
  return async () => {
    try {
      const file = await documentPicker.pickFile();
      if (file) {
        openImportPreview(file);
      }
    } catch {
      showToast(OPEN_FAILED_MESSAGE);
    }
  };
}

/** Opens Import preview for each file that another app sends. */
export function useIncomingFiles(): void {
  const { incomingFiles } = useServices();
  const showToast = useToast();
  const handleFile = useEffectEvent(useOpenImportPreview());
  useEffect(
    () =>
      incomingFiles.subscribe(
        file => handleFile(file),
        () => showToast(OPEN_FAILED_MESSAGE),
      ),
    [incomingFiles, showToast],
  );
}

interface Progress {
  /** From 0 to 1. */
  fraction: number;
}

export function useImportPreview(
  path: string,
): Progress & { preview?: ImportPreview; error: Error | null } {
  const context = { repository: useRepository(), services: useServices() };
  const [fraction, setFraction] = useState(0);
  const { data, error } = useQuery({
    queryKey: ['importPreview', path],
    queryFn: () =>
      previewImport(context, path, setFraction).finally(() => {
        // The copy is in the cache directory, which the system clears if this fails.
        pendingFiles.get(path)?.removeCopy().catch(noop);
        pendingFiles.delete(path);
      }),
    gcTime: 0,
    refetchOnWindowFocus: false,
    structuralSharing: false,
    throwOnError: false,
  });
  return { preview: data, error, fraction };
}

export function useImportCollection(
  file: CollectionFile,
): Mutation<ImportTarget, Collection> & Progress {
  const services = useServices();
  const [fraction, setFraction] = useState(0);
  const mutation = useRepositoryMutation(
    (repository, target: ImportTarget) =>
      importCollection({ repository, services }, file, target, setFraction),
    { invalidates: ['words'], hasInlineError: true },
  );
  return { ...mutation, fraction };
}

export function useExportCollection(): Mutation<string, void> & Progress {
  const services = useServices();
  const [fraction, setFraction] = useState(0);
  const mutation = useRepositoryMutation(
    (repository, collectionId: string) =>
      exportCollection({ repository, services }, collectionId, setFraction),
    { invalidates: [], hasInlineError: true },
  );
  return { ...mutation, fraction };
}
