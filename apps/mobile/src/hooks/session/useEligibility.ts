import { keepPreviousData } from '@tanstack/react-query';
import type { Eligibility } from '../../domain/practice/eligibility';
import type { PracticeRequest } from '../../domain/practice/requests';
import { useRepositoryQuery } from '../useRepository';
import { loadEligibility } from './loadEligibility';

export function useEligibility({ source, exerciseType }: PracticeRequest): Eligibility | undefined {
  return useRepositoryQuery(
    [source.kind === 'characters' ? 'progress' : 'words', 'eligibility', source, exerciseType],
    repository => loadEligibility(repository, { source, exerciseType }),
    { placeholderData: keepPreviousData, structuralSharing: false, gcTime: 0 },
  );
}
