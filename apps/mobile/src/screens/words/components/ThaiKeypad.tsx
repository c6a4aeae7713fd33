import Delete from 'lucide-react-native/icons/delete';
import Space from 'lucide-react-native/icons/space';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from '../../../components/characters/Glyph';
import { Grid } from '../../../components/Grid';
import { IconButton } from '../../../components/IconButton';
import { PressableSurface } from '../../../components/PressableSurface';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { listCharactersOfKind, toDisplayGlyph } from '../../../domain/practice/items';
import { SIZES } from '../../../theme/tokens';

const KEYS_BY_PAGE = {
  consonants: listCharactersOfKind('consonant').map(({ glyph }) => glyph),
  vowels: [...'ะัาำิีึืุูเแโใไ็่้๊๋์ๆฯฤฦๅ'],
  digits: listCharactersOfKind('digit').map(({ glyph }) => glyph),
};

const PAGE_OPTIONS = [
  { value: 'consonants', title: 'Letters' },
  { value: 'vowels', title: 'Vowels' },
  { value: 'digits', title: 'Digits' },
] as const;

interface ThaiKeypadProps {
  onInsert: (text: string) => void;
  onBackspace: () => void;
}

export function ThaiKeypad({ onInsert, onBackspace }: ThaiKeypadProps): ReactNode {
  const [page, setPage] = useState<keyof typeof KEYS_BY_PAGE>('consonants');
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center">
        <View className="mr-1 flex-1">
          <SegmentedControl
            label="Keypad page"
            options={PAGE_OPTIONS}
            value={page}
            onChange={setPage}
          />
        </View>
        <IconButton icon={Space} label="Space" onPress={() => onInsert(' ')} />
        <IconButton icon={Delete} label="Backspace" onPress={onBackspace} />
      </View>
      <Grid columnCount={7} gapClassName="gap-0">
        {KEYS_BY_PAGE[page].map(key => (
          <PressableSurface
            key={key}
            label={toDisplayGlyph(key)}
            accessibilityLanguage="th"
            onPress={() => onInsert(key)}
            className="h-12 p-0.5"
          >
            <View className="flex-1 justify-center rounded-tag bg-muted">
              <Glyph glyph={toDisplayGlyph(key)} boxSize={SIZES.target} />
            </View>
          </PressableSurface>
        ))}
      </Grid>
    </View>
  );
}
