import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from './Label';
import { RADIUS, SPACE, useColours } from './theme';

interface Props extends PropsWithChildren {
  title?: string;
  footer?: string;
}

/** Rows on one surface, parted by hairlines. */
export function Group({ title, footer, children }: Props) {
  const { surface, line } = useColours();
  const hairline = { borderTopWidth: StyleSheet.hairlineWidth, borderColor: line };
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Label role="heading" variant="strong">
          {title}
        </Label>
      )}
      <View style={[styles.rows, { backgroundColor: surface }]}>
        {Children.map(children, (child, index) => (
          <View style={index > 0 && hairline}>{child}</View>
        ))}
      </View>
      {footer !== undefined && (
        <Label variant="caption" colour="muted">
          {footer}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.s },
  rows: { borderRadius: RADIUS.control, overflow: 'hidden' },
});
