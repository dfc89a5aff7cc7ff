import Slider from '@react-native-community/slider';
import { View } from 'react-native';
import { Label } from '../../design/Label';
import { rowStyles } from '../../design/Row';
import { SPACE, TARGET, useColours } from '../../design/theme';
import { useState } from 'react';

interface Props {
  title: string;
  range: { min: number; max: number; step: number };
  value: number;
  format: (value: number) => string;
  onChange: (value: number) => Promise<unknown>;
}

export function SliderRow({ title, range, value, format, onChange }: Props) {
  const { accent, line } = useColours();
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = format(dragged ?? value);

  async function commit(next: number) {
    // Native sliders count in floats: 1.1 arrives as 1.100000023.
    await onChange(Number(next.toFixed(1)));
    setDragged(null);
  }

  return (
    <View>
      <View style={[rowStyles.row, { paddingBottom: 0 }]}>
        <Label style={rowStyles.text}>{title}</Label>
        <Label variant="strong" colour="accent">
          {shown}
        </Label>
      </View>
      <Slider
        role="slider"
        accessibilityLabel={title}
        accessibilityValue={{ text: shown }}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        value={value}
        onValueChange={setDragged}
        onSlidingComplete={(next) => void commit(next)}
        minimumTrackTintColor={accent}
        maximumTrackTintColor={line}
        thumbTintColor={accent}
        style={{ height: TARGET.thumb, marginHorizontal: SPACE.l }}
      />
    </View>
  );
}
