import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '../../design/Label';
import type { Colour } from '../../design/theme';

const FONT_SIZES = [72, 64, 56, 50, 44, 40, 36, 32, 28, 24];
const SMALLEST_FONT_SIZE = 20;
const LINE_HEIGHT = 1.15;

/** In ems, on the wide side for a bold sans. */
function widthOf(word: string): number {
  const squares = word.match(/[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}]/gu) ?? [];
  return squares.length + (word.length - squares.length) * 0.6;
}

/** Infinite where a word would have to be broken. */
function linesNeeded(name: string, lineEms: number): number {
  let lines = 1;
  let used = 0;
  for (const width of name.split(/(?<=[\s・-])/).map(widthOf)) {
    if (width > lineEms) return Infinity;
    if (used + width > lineEms) [lines, used] = [lines + 1, 0];
    used += width;
  }
  return lines;
}

interface Props {
  name: string;
  detail: string | null | undefined;
  colour: Colour;
}

/** A name as large as its space allows. The platform's own fitting breaks words to stay large. */
export function FittedName({ name, detail, colour }: Props) {
  const [space, setSpace] = useState({ width: 0, height: 0 });
  const [detailHeight, setDetailHeight] = useState(0);
  const fits = (size: number) =>
    linesNeeded(name, space.width / size) * size * LINE_HEIGHT <= space.height - detailHeight;
  const fontSize = FONT_SIZES.find(fits) ?? SMALLEST_FONT_SIZE;

  return (
    <View style={styles.space} onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}>
      <Label
        role="heading"
        variant="dashMain"
        colour={colour}
        style={[styles.centred, { fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
      >
        {name}
      </Label>
      <Label
        variant="dash"
        colour={colour}
        numberOfLines={2}
        style={[styles.centred, styles.detail]}
        onLayout={({ nativeEvent }) => setDetailHeight(nativeEvent.layout.height)}
      >
        {detail}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  centred: { flexShrink: 0, textAlign: 'center' },
  detail: { fontWeight: '400' },
});
