import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ScreenHeader } from '../components/ScreenHeader';
import { useSetting } from '../hooks/useSettings';
import { useIncomingFiles } from '../hooks/useTransfer';
import { CharacterDetailScreen } from '../screens/alphabet/CharacterDetailScreen';
import { ComparisonScreen } from '../screens/alphabet/ComparisonScreen';
import { AddWordsScreen } from '../screens/collections/AddWordsScreen';
import { CollectionDetailScreen } from '../screens/collections/CollectionDetailScreen';
import { CourseScreen } from '../screens/course/CourseScreen';
import { ReadableWordsScreen } from '../screens/progress/ReadableWordsScreen';
import { SessionScreen } from '../screens/session/SessionScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { RomanizationKeyScreen } from '../screens/settings/RomanizationKeyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ExerciseSetupScreen } from '../screens/setup/ExerciseSetupScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { CatalogueScreen } from '../screens/transfer/CatalogueScreen';
import { ImportPreviewScreen } from '../screens/transfer/ImportPreviewScreen';
import { KnownLettersScreen } from '../screens/welcome/KnownLettersScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { ToneRulesScreen } from '../screens/words/ToneRulesScreen';
import { WordDetailScreen } from '../screens/words/WordDetailScreen';
import { WordEditorScreen } from '../screens/words/WordEditorScreen';
import { HomeTabs } from './HomeTabs';
import { useStackNavigation, type StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Confines a failure to one screen, from which the learner can retry or go back. */
function ScreenErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const navigation = useStackNavigation();
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary header={navigation.canGoBack() && <ScreenHeader />} onRetry={reset}>
      {children}
    </ErrorBoundary>
  );
}

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

export function AppStack(): ReactNode {
  const hasSeenWelcome = useSetting('hasSeenWelcome');
  useIncomingFiles();
  return (
    <Stack.Navigator
      initialRouteName={hasSeenWelcome ? 'Home' : 'Welcome'}
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="KnownLetters" component={KnownLettersScreen} />
      <Stack.Screen name="CharacterDetail" component={CharacterDetailScreen} />
      <Stack.Screen name="Comparison" component={ComparisonScreen} />
      <Stack.Screen name="Course" component={CourseScreen} />
      <Stack.Screen name="ExerciseSetup" component={ExerciseSetupScreen} />
      {/* The iOS back swipe covers the whole screen and would take strokes from the canvas. */}
      <Stack.Screen name="Session" component={SessionScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Summary" component={SummaryScreen} />
      <Stack.Screen name="WordDetail" component={WordDetailScreen} />
      <Stack.Screen name="WordEditor" component={WordEditorScreen} />
      <Stack.Screen name="ToneRules" component={ToneRulesScreen} />
      <Stack.Screen name="CollectionDetail" component={CollectionDetailScreen} />
      <Stack.Screen name="AddWords" component={AddWordsScreen} />
      <Stack.Screen name="Catalogue" component={CatalogueScreen} />
      <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
      <Stack.Screen name="ReadableWords" component={ReadableWordsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="RomanizationKey" component={RomanizationKeyScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
