import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Word } from '../../domain/words/types';
import { SIZES } from '../../theme/tokens';
import { WordRow } from './WordRow';

/** The bottom padding lets the last row scroll clear of a floating button. */
const CONTENT_STYLE = {
  paddingHorizontal: SIZES.gutter,
  paddingBottom: SIZES.button + 2 * SIZES.gutter,
};

/** Otherwise new search results keep the scroll position of the old ones. */
const NO_POSITION_ANCHOR = { disabled: true };

function renderWordRow({ item }: { item: Word }): ReactElement {
  return <WordRow word={item} />;
}

interface WordListProps {
  words: Word[] | undefined;
  renderItem?: (info: { item: Word }) => ReactElement;
  header?: ReactElement;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
  onEndReached?: () => void;
}

export function WordList({
  words,
  renderItem = renderWordRow,
  header,
  scrollResetKey,
  onEndReached,
}: WordListProps): ReactNode {
  const list = useRef<FlashListRef<Word>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);
  return (
    <FlashList
      ref={list}
      data={words}
      renderItem={renderItem}
      keyExtractor={word => word.id}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}
