import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../design/Icon';
import { Label } from '../../design/Label';
import { SPACE, useColours, type Colour } from '../../design/theme';
import { useApp } from '../appContext';
import { signpost } from './signWords';

/** The next place ahead, so that a long silence does not look like a crash. */
export const ComingUp = observer(function ComingUp({ colour }: { colour: Colour }) {
  const { whereabouts, settings, text } = useApp();
  const borderColor = useColours()[colour];
  const next = whereabouts.comingUp;
  if (!next) return null;

  // A place that is still ahead is never "0 km" away.
  const { name, distance } = signpost({ ...next, km: Math.max(1, next.km) }, settings.values);
  return (
    <View
      accessible
      aria-label={`${text.guide.comingUp}: ${name}, ${distance}`}
      style={[styles.panel, { borderColor }]}
    >
      <Icon of={ArrowUp} colour={colour} size={32} />
      <View style={styles.place}>
        <Label variant="dashCaption" colour={colour}>
          {text.guide.comingUp}
        </Label>
        <Label variant="dash" colour={colour} numberOfLines={1}>
          {name}
        </Label>
      </View>
      <Label variant="dash" colour={colour}>
        {distance}
      </Label>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderTopWidth: 2,
  },
  place: { flex: 1 },
});
