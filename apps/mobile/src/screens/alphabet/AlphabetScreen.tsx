import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FloatingAction, ScreenBody } from '../../components/Screen';
import { TabScreen } from '../../components/TabScreen';
import { Typography } from '../../components/Typography';
import { CHARACTER_KINDS } from '../../domain/practice/requests';
import { useActivity } from '../../hooks/useProgress';
import { formatCount } from '../../lib/format';
import { useStackNavigation } from '../../navigation/routes';
import { CharacterGroup } from './components/CharacterGroup';
import { ContinueCard } from './components/ContinueCard';
import { CourseRow, ReviewRow } from './components/StudyRows';

/** The first frame has only the consonants. The other groups start below the screen's edge. */
function CharacterGroups(): ReactNode {
  const groupCount = useDeferredValue<number>(CHARACTER_KINDS.length, 1);
  return CHARACTER_KINDS.slice(0, groupCount).map(kind => (
    <CharacterGroup key={kind} kind={kind} />
  ));
}

export function AlphabetScreen(): ReactNode {
  const navigation = useStackNavigation();
  const activity = useActivity();
  return (
    <TabScreen title="Akson">
      {activity && (
        <ScreenBody className="gap-6">
          <View className="gap-3 pt-1">
            <Typography variant="display">
              {formatCount(activity.todayCount, 'answer')} today
            </Typography>
            <ContinueCard />
            <View>
              <CourseRow />
              <ReviewRow />
            </View>
          </View>
          <CharacterGroups />
          <Typography variant="caption" color="tertiary" className="mb-20 text-center">
            Press and hold a character to leave it out of practice.
          </Typography>
        </ScreenBody>
      )}
      <FloatingAction>
        <Button
          title="Start practice"
          icon={PencilLine}
          variant="inverse"
          onPress={() => navigation.navigate('ExerciseSetup')}
        />
      </FloatingAction>
    </TabScreen>
  );
}
