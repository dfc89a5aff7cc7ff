import { registerRootComponent } from 'expo';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { basics } from '../src/phone/basics';
import { Root } from '../src/screens/Root';
import type { Services } from '../src/services';
import { AudibleVoice } from './panel/AudibleVoice';
import { devShell } from './panel/devShell';
import type { Dial } from './panel/dials';
import { DrivePanel } from './panel/DrivePanel';
import { Simulation } from './panel/Simulation';

const DESKTOP_WIDTH = 1000;

const simulation = new Simulation();
const { world } = simulation;
// Seen from outside, guiding is location in the background or else a screen kept awake.
simulation.driveWhile(() => world.location.running === 'background' || devShell.isKeptAwake);

const services: Services = {
  ...basics,
  ...world.services,
  voice: new AudibleVoice(world.voice),
  openSql: openDatabaseAsync,
  deleteSql: deleteDatabaseAsync,
};

function turn(dial: Dial): void {
  simulation.turn(dial);
  // As on coming back from the phone's settings.
  if (dial === 'Location') devShell.setInFront(true);
}

registerRootComponent(function Dev() {
  const isDesktop = useWindowDimensions().width >= DESKTOP_WIDTH;
  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={[styles.desk, isDesktop && styles.sideBySide]}>
        <DrivePanel positions={simulation.positions} isBeside={isDesktop} onTurn={turn} />
        <View testID="app" style={isDesktop ? styles.phone : styles.fill}>
          <Root services={services} shell={devShell} />
        </View>
      </SafeAreaView>
    </SafeAreaProvider>
  );
});

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: '#1E2126' },
  sideBySide: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 16 },
  phone: { width: 390, height: '100%', maxHeight: 844 },
  fill: { flex: 1 },
});
