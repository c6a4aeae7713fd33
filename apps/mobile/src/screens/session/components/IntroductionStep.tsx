import type { LucideIcon } from 'lucide-react-native';
import Ear from 'lucide-react-native/icons/ear';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CharacterCard } from '../../../components/characters/CharacterCard';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { getWritingHint } from '../../../data/strokes/writingHints';
import { getDefinition } from '../../../domain/practice/items';
import { getItemNoun } from '../../../domain/practice/labels';
import type { Introduction } from '../../../domain/practice/steps';
import { CardLayout } from './CardLayout';

function Hint({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Icon icon={icon} size={20} color="tertiary" />
      <Typography className="flex-1">{text}</Typography>
    </View>
  );
}

export function IntroductionStep({
  item,
  onNext,
}: Pick<Introduction, 'item'> & { onNext: () => void }): ReactNode {
  const { soundHint, memoryAid } = getDefinition(item);
  return (
    <CardLayout label={`New ${getItemNoun(item)}`} onNext={onNext}>
      <CharacterCard item={item} showsRomanization guideClassName="mb-1 max-h-80 min-h-48 grow" />
      <Hint icon={Ear} text={soundHint} />
      {memoryAid !== null && <Hint icon={Lightbulb} text={memoryAid} />}
      <Hint icon={PencilLine} text={getWritingHint(item.thai)} />
    </CardLayout>
  );
}
