import { StyleSheet, View } from 'react-native';
import { SPACE, useColours } from '../../design/theme';
import { useApp } from '../appContext';

export function PageDots({ page, count }: { page: number; count: number }) {
  const { text } = useApp();
  const { accent, muted } = useColours();
  return (
    <View
      accessible
      role="img"
      aria-label={text.onboarding.page(page + 1, count)}
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, dot) => (
        <View
          key={dot}
          style={[
            styles.dot,
            dot === page
              ? { width: SPACE.xl, backgroundColor: accent }
              : { backgroundColor: muted },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACE.s },
  dot: { width: SPACE.s, height: SPACE.s, borderRadius: SPACE.xs },
});
