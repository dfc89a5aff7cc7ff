import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';
import { SPACE, TARGET } from '../../design/theme';
import { useApp } from '../appContext';
import { NoticeBanner } from '../NoticeBanner';
import { useIsWatched } from '../useIsWatched';
import { Controls } from './Controls';
import { LocationBanner } from './LocationBanner';
import { TownSign } from './TownSign';

export const GuideScreen = observer(function GuideScreen() {
  const { guide, location, notices, shell } = useApp();
  const { width, height } = useSafeAreaFrame();
  const isLandscape = width > height;
  const isWatched = useIsWatched();
  const staysAwake = isWatched && guide.status !== 'idle';

  useEffect(() => void guide.setWatched(isWatched), [guide, isWatched]);
  useEffect(() => (staysAwake ? shell.keepAwake() : undefined), [shell, staysAwake]);

  // There is room for one banner, and having no location matters most.
  const notice = location.canLocate ? notices.all[0] : undefined;
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.screen, isLandscape && styles.sideBySide]}
    >
      <View style={styles.display}>
        {notice ? <NoticeBanner notice={notice} /> : <LocationBanner />}
        {location.canLocate && <TownSign />}
      </View>
      <View style={isLandscape ? styles.controlsBeside : styles.controlsBelow}>
        <Controls />
      </View>
    </SafeAreaView>
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACE.s, padding: SPACE.s },
  sideBySide: { flexDirection: 'row' },
  display: { flex: 1, gap: SPACE.s },
  controlsBelow: { height: '42%', minHeight: 3 * TARGET.driving + 2 * SPACE.s },
  controlsBeside: { width: 344 },
});
