import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { createRequiredContext } from '../lib/createRequiredContext';
import type { Repository } from '../store/types';
import { TransferError } from '../transfer/transferError';
import type { DataScope } from './queryClient';
import { useToast } from './useToast';

export const SAVE_FAILED_MESSAGE = 'Couldn’t save that. Check your phone’s storage and try again.';

export const [RepositoryContext, useRepository] =
  createRequiredContext<Repository>('RepositoryContext');

/** Returns undefined until the first result arrives. */
export function useRepositoryQuery<Data>(
  queryKey: [DataScope, ...unknown[]],
  readData: (repository: Repository) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): Data | undefined {
  const repository = useRepository();
  return useQuery<Data>({ queryKey, queryFn: () => readData(repository), ...options }).data;
}

interface MutationOptions {
  invalidates: DataScope[];
  /** True if the caller displays `error` while it is mounted. Otherwise a failure shows a toast. */
  hasInlineError?: boolean;
}

export interface Mutation<Input, Output> extends Pick<UseMutationResult, 'isPending' | 'error'> {
  /** Does nothing while an earlier call is pending, so a double tap writes once. */
  run(input: Input, onSuccess?: (output: Output) => void): void;
}

export function useRepositoryMutation<Input = void, Output = void>(
  writeData: (repository: Repository, input: Input) => Promise<Output>,
  { invalidates, hasInlineError = false }: MutationOptions,
): Mutation<Input, Output> {
  const repository = useRepository();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isRunning = useRef(false);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  // The callback travels with the input because React Query drops per-call callbacks on unmount.
  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ input }: { input: Input; onSuccess?: (output: Output) => void }) =>
      writeData(repository, input),
    onSuccess: (output, { onSuccess }) => {
      invalidates.forEach(scope => queryClient.invalidateQueries({ queryKey: [scope] }));
      onSuccess?.(output);
    },
    onError: failure => {
      if (!hasInlineError || !isMounted.current) {
        showToast(failure instanceof TransferError ? failure.message : SAVE_FAILED_MESSAGE);
      }
    },
    onSettled: () => {
      isRunning.current = false;
    },
  });
  return {
    isPending,
    error,
    run(input, onSuccess) {
      if (!isRunning.current) {
        isRunning.current = true;
        mutate({ input, onSuccess });
      }
    },
  };
}
