import { observer } from 'mobx-react-lite';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { DIAL_NAMES, type Dial, type Positions } from './dials';

interface Props {
  positions: Positions;
  isBeside: boolean;
  onTurn: (dial: Dial) => void;
}

export const DrivePanel = observer(function DrivePanel({ positions, isBeside, onTurn }: Props) {
  return (
    <ScrollView
      role="toolbar"
      aria-label="Drive panel"
      horizontal={!isBeside}
      style={styles.panel}
      contentContainerStyle={styles.dials}
    >
      {DIAL_NAMES.map((dial) => (
        <Pressable
          key={dial}
          role="button"
          aria-label={`${dial}: ${positions[dial]}`}
          style={styles.dial}
          onPress={() => onTurn(dial)}
        >
          <Text style={styles.name}>{dial}</Text>
          <Text style={styles.position}>{positions[dial]}</Text>
        </Pressable>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0 },
  dials: { gap: 4, padding: 4 },
  dial: {
    height: 44,
    minWidth: 104,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 6,
    backgroundColor: '#33373D',
  },
  name: { color: '#B8BEC7', fontSize: 11 },
  position: { color: '#FFFFFF', fontSize: 14, fontWeight: '600' },
});
