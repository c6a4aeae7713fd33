import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PracticeRequest, SessionRequest } from '../domain/practice/requests';
import type { Result, Session } from '../domain/practice/sessionState';

export type TabRoutes = {
  Alphabet: undefined;
  Words: undefined;
  Collections: undefined;
  Progress: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  KnownLetters: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  CharacterDetail: { characterId: string };
  Comparison: { characterIds: [string, string] };
  Course: undefined;
  ExerciseSetup: Partial<PracticeRequest> | undefined;
  Session: { session: Session };
  Summary: { request: SessionRequest; results: Result[] };
  WordDetail: { wordId: string };
  WordEditor: { wordId?: string; collectionId?: string; searchQuery?: string } | undefined;
  ToneRules: undefined;
  CollectionDetail: { collectionId: string };
  AddWords: { collectionId: string };
  Catalogue: undefined;
  ImportPreview: { path: string };
  ReadableWords: undefined;
  Settings: undefined;
  RomanizationKey: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
