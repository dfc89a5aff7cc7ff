import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Settings from 'lucide-react-native/icons/settings';
import Signpost from 'lucide-react-native/icons/signpost';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColours } from '../design/theme';
import { useApp } from './appContext';
import { GuideScreen } from './guide/GuideScreen';
import { MagazineScreen } from './magazine/MagazineScreen';
import type { TabRoutes } from './routes';
import { SettingsScreen } from './settings/SettingsScreen';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabRoutes>();

function tab(title: string, Shape: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color, size }) => <Shape color={color} size={size} />,
  };
}

export function Tabs() {
  const { tabs } = useApp().text;
  const options = {
    headerShadowVisible: false,
    tabBarInactiveTintColor: useColours().muted,
    tabBarLabelStyle: { fontSize: 12 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom },
  };
  return (
    <Tab.Navigator screenOptions={options}>
      <Tab.Screen
        name="Guide"
        component={GuideScreen}
        options={{ ...tab(tabs.guide, Signpost), headerShown: false }}
      />
      <Tab.Screen
        name="Magazine"
        component={MagazineScreen}
        options={tab(tabs.magazine, BookOpen)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(tabs.settings, Settings)}
      />
    </Tab.Navigator>
  );
}
