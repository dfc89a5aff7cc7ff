import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SPACE } from './theme';

/** Buttons that wrap onto as many lines as they need. */
export function Chips({ children }: PropsWithChildren) {
  return <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s }}>{children}</View>;
}
