import { StyleSheet } from 'react-native';
import { Label } from './Label';
import { Tappable } from './Tappable';
import { RADIUS, SPACE, TARGET, useColours } from './theme';

interface Props {
  message: string;
  action: string;
  onPress: () => unknown;
}

/** A message that is also its own button, large enough to tap while driving. */
export function Banner({ message, action, onPress }: Props) {
  return (
    <Tappable
      aria-label={`${message} ${action}`}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: useColours().ink }]}
      onPress={onPress}
    >
      <Label variant="dashCaption" colour="ground" style={styles.message}>
        {message}
      </Label>
      <Label variant="dashCaption" colour="ground" style={styles.action}>
        {action}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TARGET.driving,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, fontWeight: '400' },
  action: { maxWidth: '40%', textAlign: 'right', textDecorationLine: 'underline' },
});
