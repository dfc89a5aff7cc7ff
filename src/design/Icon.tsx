import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColours, type Colour } from './theme';

interface Props {
  of: LucideIcon;
  colour?: Colour;
  size?: number;
}

/** Decoration: the control round it carries the label. */
export function Icon({ of: Shape, colour = 'accent', size = 22 }: Props) {
  return (
    <View aria-hidden>
      <Shape color={useColours()[colour]} size={size} />
    </View>
  );
}
