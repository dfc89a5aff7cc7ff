import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../design/Button';
import { SPACE, TARGET } from '../../design/theme';
import { useApp } from '../appContext';
import { personaName } from '../personaName';

function Control(props: ButtonProps) {
  return <Button variant="dash" style={styles.control} {...props} />;
}

export const Controls = observer(function Controls() {
  const { guide, history, personas, whereabouts, text } = useApp();
  const words = text.guide;
  const isIdle = guide.status === 'idle';
  const isPaused = guide.status === 'paused';
  const persona = personas.active;

  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <Control
          icon={isPaused ? Play : Pause}
          label={isPaused ? words.resume : words.pause}
          isPrimary={isPaused}
          disabled={isIdle && !guide.speaking}
          onPress={() => (isPaused ? guide.resume() : guide.pause())}
        />
        <Control
          icon={RotateCcw}
          label={words.replay}
          disabled={!history.latest}
          onPress={() => guide.replay()}
        />
      </View>
      <View style={styles.row}>
        <Control
          icon={MapPin}
          label={words.check}
          disabled={!whereabouts.course}
          onPress={() => guide.checkThisTown()}
        />
        <Control
          caption={words.persona}
          label={persona.isPreset ? text.presets[persona.id].short : persona.name}
          aria-label={`${words.persona}: ${personaName(persona.id, persona.name, text)}`}
          accessibilityHint={words.personaHint}
          onPress={() => personas.selectNext()}
        />
      </View>
      <View style={styles.row}>
        <Control
          variant="dashMain"
          icon={isIdle ? Navigation : Square}
          label={isIdle ? words.start : words.stop}
          isPrimary={isIdle}
          onPress={() => (isIdle ? guide.start() : guide.stop())}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { flex: 1, gap: SPACE.s },
  row: { flex: 1, flexDirection: 'row', gap: SPACE.s },
  control: { flex: 1, minHeight: TARGET.driving, paddingHorizontal: SPACE.s, gap: SPACE.xs },
});
