import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_LINE_WIDTH, SPACE } from './theme';

/** A scrolling column that ends clear of the home bar. */
export function Page({ contentContainerStyle, ...props }: ScrollViewProps) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_LINE_WIDTH,
    alignSelf: 'center',
    padding: SPACE.l,
    gap: SPACE.xl,
  },
});
