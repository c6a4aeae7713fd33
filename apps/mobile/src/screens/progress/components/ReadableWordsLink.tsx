import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { LinearProgress } from '../../../components/LinearProgress';
import { PressableSurface } from '../../../components/PressableSurface';
import { Typography } from '../../../components/Typography';
import { COMMON_WORD_COUNT } from '../../../data/commonWordList';
import { useReadableWordIndices } from '../../../hooks/useProgress';
import { formatNumber } from '../../../lib/format';
import { useStackNavigation } from '../../../navigation/routes';

export function ReadableWordsLink(): ReactNode {
  const navigation = useStackNavigation();
  const wordCount = useReadableWordIndices()?.length ?? 0;
  const title = `You can read ${formatNumber(wordCount)} of the ${formatNumber(COMMON_WORD_COUNT)} most common words`;
  return (
    <View className="gap-3 pt-1">
      <PressableSurface
        label={title}
        onPress={() => navigation.navigate('ReadableWords')}
        className="flex-row items-center"
      >
        <Typography variant="display" className="flex-1">
          {title}
        </Typography>
        <Icon icon={ChevronRight} color="tertiary" />
      </PressableSurface>
      <LinearProgress label="Readable words" fraction={wordCount / COMMON_WORD_COUNT} />
    </View>
  );
}
