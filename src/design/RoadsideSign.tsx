import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { Icon } from './Icon';
import { useColours } from './theme';

const HILL = 'M0 140 C60 86 150 70 215 72 C245 73 268 92 280 140 Z';
const VILLAGE = 'M168 84 V58 l11 -10 l11 10 v6 h6 V36 l8 -24 l8 24 v22 h10 l10 -9 l12 11 V84 Z';
const ROAD = 'M96 140 C150 116 226 108 196 76 h8 C250 112 196 122 170 140 Z';

/** The app's one picture: a sign beside the road to a village. */
export function RoadsideSign({ icon }: { icon: LucideIcon }) {
  const { line, muted, ground, sign, onSign } = useColours();
  return (
    <View aria-hidden>
      <Svg width={280} height={140}>
        <Path d={VILLAGE} fill={muted} />
        <Path d={HILL} fill={line} />
        <Path d={ROAD} fill={ground} />
        <Rect x={46} y={80} width={8} height={60} fill={muted} />
        <Rect y={10} width={100} height={76} rx={14} fill={sign} />
        <Rect
          x={6}
          y={16}
          width={88}
          height={64}
          rx={9}
          fill="none"
          stroke={onSign}
          strokeWidth={2.5}
        />
      </Svg>
      <View style={styles.onSign}>
        <Icon of={icon} colour="onSign" size={40} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  onSign: { position: 'absolute', left: 30, top: 28 },
});
