import { useState, type ReactNode } from 'react';
import { ClassBadge } from '../../../components/characters/ClassBadge';
import { WordExplanation } from '../../../components/reading/WordExplanation';
import { Sheet } from '../../../components/Sheet';
import { TextLink } from '../../../components/TextLink';
import type { Item } from '../../../domain/practice/items';

/** What helps to read `item`: a consonant's class, or a link to a word's explanation. */
export function ReadingAid({ item }: { item: Item }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (item.itemType !== 'word') {
    return (
      item.itemType === 'character' && <ClassBadge consonantClass={item.character.consonantClass} />
    );
  }
  return (
    <>
      <TextLink title="How to read it" hasChevron onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={`How to read ${item.thai}`} onClose={() => setIsOpen(false)}>
          <WordExplanation word={item.word} />
        </Sheet>
      )}
    </>
  );
}
