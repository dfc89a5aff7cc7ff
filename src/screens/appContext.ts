import { createContext, use } from 'react';
import type { App } from '../createApp';
import type { ScreenText } from '../languages/screens/en';
import type { Shell } from './shell';

export const AppContext = createContext<(App & { shell: Shell; text: ScreenText }) | null>(null);

export function useApp() {
  const app = use(AppContext);
  if (!app) throw new Error('A screen was rendered outside Root');
  return app;
}
