import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../design/Button';
import { Label } from '../design/Label';
import { Message } from '../design/Message';
import { useColours } from '../design/theme';
import { screenText } from '../languages/screens/screenText';
import type { Services } from '../services';
import { AppContext } from './appContext';
import { Navigation } from './Navigation';
import type { Shell } from './shell';
import { useOpenedApp } from './useOpenedApp';

export function Root({ services, shell }: { services: Services; shell: Shell }) {
  const { app, retry } = useOpenedApp(services);
  const text = screenText(services.languageTags);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColours().ground }}>
      <StatusBar />
      <SafeAreaProvider>
        {app === 'failed' && (
          <SafeAreaView style={{ flex: 1 }}>
            <Message icon={TriangleAlert} title={text.startFailed.title}>
              <Label>{text.startFailed.body}</Label>
              <Button isPrimary label={text.common.retry} onPress={retry} />
            </Message>
          </SafeAreaView>
        )}
        {typeof app === 'object' && (
          <AppContext value={{ ...app, shell, text }}>
            <Navigation />
          </AppContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
