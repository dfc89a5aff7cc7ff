import { Platform, useColorScheme, type TextStyle } from 'react-native';
// The app config reads these too, for the icon and the splash screen.
import brand from './brand.json';

export const LIGHT = {
  ground: brand.lightGround,
  surface: '#FFFDF9',
  line: '#D9D3C7',
  ink: '#1F1D1A',
  muted: '#635D54',
  accent: brand.accent,
  onAccent: '#FFFFFF',
  sign: brand.accent,
  onSign: '#FFFFFF',
  danger: '#A8271D',
};

export const DARK: typeof LIGHT = {
  ground: brand.darkGround,
  surface: '#262421',
  line: '#413D37',
  ink: '#F3EFE7',
  muted: '#B3AB9E',
  accent: '#7FD6AE',
  onAccent: '#08251B',
  sign: '#10402F',
  onSign: '#F3EFE7',
  danger: '#FF9C8F',
};

export type Colour = keyof typeof LIGHT;

export function useColours() {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = { control: 12, sign: 20 };
export const TARGET = { thumb: 48, driving: 76 };
export const MAX_LINE_WIDTH = 680;

const serif = Platform.select({ ios: 'Georgia', default: 'serif' });

export const TYPE = {
  dashMain: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  dash: { fontSize: 24, lineHeight: 29, fontWeight: '500', letterSpacing: -0.3 },
  dashCaption: { fontSize: 16, lineHeight: 20, fontWeight: '600' },
  headline: { fontFamily: serif, fontSize: 34, lineHeight: 41, fontWeight: '700' },
  title: { fontFamily: serif, fontSize: 21, lineHeight: 28, fontWeight: '700' },
  reading: { fontFamily: serif, fontSize: 19, lineHeight: 31 },
  body: { fontSize: 17, lineHeight: 24 },
  strong: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextStyle>;
