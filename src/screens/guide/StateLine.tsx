import AudioLines from 'lucide-react-native/icons/audio-lines';
import Circle from 'lucide-react-native/icons/circle';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Navigation from 'lucide-react-native/icons/navigation';
import Pause from 'lucide-react-native/icons/pause';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../design/Icon';
import { Label } from '../../design/Label';
import { SPACE, useColours, type Colour } from '../../design/theme';
import type { Guide } from '../../guide/Guide';
import { useApp } from '../appContext';

const ICONS = {
  idle: Circle,
  guiding: Navigation,
  preparing: Hourglass,
  speaking: AudioLines,
  paused: Pause,
};

function stateOf(guide: Guide): keyof typeof ICONS {
  if (guide.speaking) return 'speaking';
  return guide.isPreparing ? 'preparing' : guide.status;
}

/** What the guide is doing, and where its latest story came from. */
export const StateLine = observer(function StateLine({ colour }: { colour: Colour }) {
  const { guide, history, text } = useApp();
  const borderColor = useColours()[colour];
  const state = stateOf(guide);
  return (
    <View style={styles.line}>
      <Icon of={ICONS[state]} colour={colour} size={24} />
      <Label variant="dash" colour={colour} numberOfLines={1} style={styles.state}>
        {text.states[state]}
      </Label>
      {history.latest && (
        <View style={[styles.badge, { borderColor }]}>
          <Label variant="dashCaption" colour={colour}>
            {text.sources[history.latest.source]}
          </Label>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  state: { flex: 1 },
  badge: { borderWidth: 1.5, borderRadius: 6, paddingHorizontal: 6, paddingVertical: 2 },
});
