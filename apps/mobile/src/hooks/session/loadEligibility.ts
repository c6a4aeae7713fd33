import {
  checkCharacterEligibility,
  checkWordEligibility,
  type Eligibility,
} from '../../domain/practice/eligibility';
import { listIncludedCharacters, toWordItem, type WordItem } from '../../domain/practice/items';
import { BAND_SIZE, type PracticeRequest, type WordSource } from '../../domain/practice/requests';
import type { Repository } from '../../store/types';

export async function loadWordItems(
  repository: Repository,
  source: WordSource,
): Promise<WordItem[]> {
  const words =
    source.kind === 'collection'
      ? await repository.collections.listCollectionWords(source.collectionId)
      : await repository.words.getCommonWordsInRange(
          source.bandIndex * BAND_SIZE,
          (source.bandIndex + 1) * BAND_SIZE,
        );
  return words.map(toWordItem);
}

export async function loadEligibility(
  repository: Repository,
  { source, exerciseType }: Pick<PracticeRequest, 'source' | 'exerciseType'>,
): Promise<Eligibility> {
  if (source.kind !== 'characters') {
    return checkWordEligibility(await loadWordItems(repository, source), exerciseType);
  }
  const excludedIds = await repository.progress.getExcludedCharacterIds();
  if (source.focusId !== undefined && excludedIds.includes(source.focusId)) {
    return {
      items: [],
      error: 'This character is excluded',
      note: 'Include it again, or remove the focus.',
    };
  }
  const characters = listIncludedCharacters(excludedIds).filter(({ character }) =>
    source.characterKinds.includes(character.kind),
  );
  return checkCharacterEligibility(characters, exerciseType);
}
