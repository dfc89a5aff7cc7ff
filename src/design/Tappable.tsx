import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from './theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => unknown;
}

/** What every control shares: a role, room for a thumb, and a sign of being pressed. */
export function Tappable({ style, disabled, onPress, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        { minHeight: TARGET.thumb, minWidth: TARGET.thumb, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.6 },
        disabled && { opacity: 0.4 },
      ]}
      {...props}
    />
  );
}
