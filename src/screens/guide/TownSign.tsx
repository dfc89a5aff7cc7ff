import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColours } from '../../design/theme';
import { useApp } from '../appContext';
import { ComingUp } from './ComingUp';
import { FittedName } from './FittedName';
import { signWords } from './signWords';
import { StateLine } from './StateLine';

const KEYLINE_INSET = 6;
// On a small phone a banner leaves less than this, and the town's name comes first.
const HEIGHT_FOR_COMING_UP = 225;

export const TownSign = observer(function TownSign() {
  const { guide, whereabouts, settings, text } = useApp();
  const colours = useColours();
  const [height, setHeight] = useState(Infinity);
  const isLit = guide.status === 'guiding';
  const colour = isLit ? 'onSign' : 'ink';
  const borderStyle = guide.status === 'paused' ? 'dashed' : 'solid';
  const { headline, detail } = signWords(whereabouts, settings.values, text);

  return (
    <View
      style={[styles.plate, { backgroundColor: isLit ? colours.sign : colours.surface }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={[styles.keyline, { borderColor: colours[colour], borderStyle }]}>
        <View style={styles.here}>
          <StateLine colour={colour} />
          <FittedName name={headline} detail={detail} colour={colour} />
        </View>
        {height >= HEIGHT_FOR_COMING_UP && <ComingUp colour={colour} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  plate: { flex: 1, padding: KEYLINE_INSET, borderRadius: RADIUS.sign },
  keyline: { flex: 1, borderWidth: 3, borderRadius: RADIUS.sign - KEYLINE_INSET },
  here: { flex: 1, paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
});
