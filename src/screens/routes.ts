import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Guide: undefined;
  Magazine: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Story: { id: string };
  Language: undefined;
  Personas: undefined;
  PersonaEditor: { id?: string };
  About: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;
export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
