import type { WordFields } from '@akson/collection-format';
import { normalizeThaiText } from '@akson/thai';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import { useAddWords } from '../../../hooks/useCollections';
import { useWordSearch } from '../../../hooks/useWords';
import { useStackNavigation } from '../../../navigation/routes';

interface ExistingWordsProps {
  control: Control<WordFields>;
  /** The collection that the new word is meant for, if there is exactly one. */
  collectionId: string | undefined;
  onAdded: () => void;
}

/** Offers the stored words that have the typed spelling, so that the learner need not copy one. */
export function ExistingWords({ control, collectionId, onAdded }: ExistingWordsProps): ReactNode {
  const navigation = useStackNavigation();
  const addWords = useAddWords();
  const thai = normalizeThaiText(useWatch({ control, name: 'thai' }));
  const { words = [] } = useWordSearch(thai, { kind: 'all' });
  return words
    .filter(word => word.thai === thai)
    .map(({ id, meaning }) => (
      <Notice key={id} icon={BookOpen} title="Already in your word list" detail={meaning}>
        {collectionId === undefined ? (
          <TextLink
            title="Open"
            hasChevron
            onPress={() => navigation.navigate('WordDetail', { wordId: id })}
          />
        ) : (
          <TextLink
            title="Use this one"
            onPress={() => addWords.run({ collectionId, wordIds: [id] }, onAdded)}
          />
        )}
      </Notice>
    ));
}
