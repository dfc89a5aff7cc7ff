import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { DARK, useColours } from '../design/theme';
import { AboutScreen } from './about/AboutScreen';
import { useApp } from './appContext';
import { StoryScreen } from './magazine/StoryScreen';
import { OnboardingScreen } from './onboarding/OnboardingScreen';
import { PersonaEditorScreen } from './personaEditor/PersonaEditorScreen';
import { PersonasScreen } from './personas/PersonasScreen';
import type { StackRoutes } from './routes';
import { LanguageScreen } from './settings/LanguageScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

function useNavigationTheme() {
  const colours = useColours();
  const { accent, ground, ink, line } = colours;
  return {
    ...DefaultTheme,
    dark: colours === DARK,
    colors: {
      primary: accent,
      notification: accent,
      background: ground,
      card: ground,
      text: ink,
      border: line,
    },
  };
}

export const Navigation = observer(function Navigation() {
  const { guide, settings, shell, text } = useApp();

  useEffect(
    () =>
      shell.onFrontChange((isInFront) => {
        if (isInFront) void guide.syncLocation();
      }),
    [guide, shell],
  );

  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator
        screenOptions={{ headerShadowVisible: false, headerBackButtonDisplayMode: 'minimal' }}
      >
        {settings.values.onboardingDone ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
            <Stack.Screen
              name="Story"
              component={StoryScreen}
              options={{ title: text.magazine.history }}
            />
            <Stack.Screen
              name="Language"
              component={LanguageScreen}
              options={{ title: text.settings.language }}
            />
            <Stack.Screen
              name="Personas"
              component={PersonasScreen}
              options={{ title: text.personas.title }}
            />
            <Stack.Screen name="PersonaEditor" component={PersonaEditorScreen} />
            <Stack.Screen
              name="About"
              component={AboutScreen}
              options={{ title: text.about.title }}
            />
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            options={{ headerShown: false }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
