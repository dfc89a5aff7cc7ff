import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';
import { SPACE, type Colour } from './theme';

interface RowProps extends TappableProps {
  title: string;
  detail?: string;
  colour?: Colour;
  leading?: LucideIcon;
  leadingColour?: Colour;
  trailing?: LucideIcon;
}

export function Row({
  title,
  detail,
  colour,
  leading,
  leadingColour,
  trailing,
  style,
  ...props
}: RowProps) {
  return (
    <Tappable
      aria-label={detail ? `${title}, ${detail}` : title}
      style={[rowStyles.row, style]}
      {...props}
    >
      {leading && <Icon of={leading} colour={leadingColour} />}
      <View style={rowStyles.text}>
        <Label colour={colour}>{title}</Label>
        {detail !== undefined && (
          <Label variant="caption" colour="muted">
            {detail}
          </Label>
        )}
      </View>
      {trailing && <Icon of={trailing} colour="muted" size={18} />}
    </Tappable>
  );
}

/** One of several rows, of which one is chosen. */
export function ChoiceRow({ isChosen, ...props }: RowProps & { isChosen: boolean }) {
  return (
    <Row
      role="radio"
      aria-checked={isChosen}
      leading={isChosen ? CircleCheck : Circle}
      leadingColour={isChosen ? 'accent' : 'muted'}
      colour={isChosen ? 'accent' : 'ink'}
      {...props}
    />
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  text: { flex: 1 },
});
