import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { InkPath } from '../../components/drawing/InkPath';
import { RuledPaper } from '../../components/drawing/RuledPaper';
import { StrokeAnimation } from '../../components/drawing/StrokeAnimation';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { TextLink } from '../../components/TextLink';
import { Typography } from '../../components/Typography';
import { LESSONS } from '../../data/course';
import { getStrokeTemplate } from '../../data/strokes';
import { useStartSession } from '../../hooks/session/useStartSession';
import type { ScreenProps } from '../../navigation/routes';
import { useFinishWelcome } from './useFinishWelcome';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const finishWelcome = useFinishWelcome();
  const startSession = useStartSession(finishWelcome);
  const template = getStrokeTemplate('ก');
  return (
    <Screen>
      <View className="min-h-14 flex-row items-center justify-between pl-gutter pr-3">
        <Typography variant="title">Akson</Typography>
        <TextLink title="Skip" onPress={finishWelcome} />
      </View>
      <ScreenBody className="justify-center gap-3">
        <View className="mb-6 max-h-72 min-h-36 grow">
          <View className="absolute inset-0">
            <RuledPaper template={template}>
              <InkPath strokes={template.strokes} color="muted" width={9.5} />
              <StrokeAnimation template={template} color="progress" width={6} />
            </RuledPaper>
          </View>
        </View>
        <Typography variant="hero" role="heading" className="max-w-96">
          {'Read and write Thai, one\u00A0stroke at a time'}
        </Typography>
        <Typography color="secondary">
          No account, no connection needed. You will write your first word in five minutes.
        </Typography>
      </ScreenBody>
      <ScreenFooter>
        <Button
          title="I’m new to Thai script"
          onPress={() => startSession({ kind: 'lesson', lessonId: LESSONS[0].id })}
        />
        <Button
          title="I know some letters"
          variant="secondary"
          onPress={() => navigation.navigate('KnownLetters')}
        />
      </ScreenFooter>
    </Screen>
  );
}
