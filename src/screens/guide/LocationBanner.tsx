import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../design/Banner';
import { Button } from '../../design/Button';
import { Icon } from '../../design/Icon';
import { Label } from '../../design/Label';
import { RADIUS, SPACE, TARGET, useColours } from '../../design/theme';
import { useApp } from '../appContext';

/** What is wrong with location, and the way to put it right. */
export const LocationBanner = observer(function LocationBanner() {
  const { guide, location, shell, text } = useApp();
  const colours = useColours();
  const { problem } = location;
  if (!problem) return null;

  const lacksPermission = problem === 'noPermission' || problem === 'foregroundOnly';
  const canPrompt = lacksPermission && location.access.canAskAgain;
  const action = canPrompt ? text.common.allow : text.common.openSettings;
  const mend = () =>
    canPrompt
      ? guide.askForLocation()
      : shell.openSettings(problem === 'switchedOff' ? 'location' : 'app');

  if (location.canLocate)
    return <Banner message={text.problems[problem]} action={action} onPress={mend} />;
  return (
    <View role="alert" style={[styles.plate, { backgroundColor: colours.ink }]}>
      <Icon of={MapPinOff} colour="ground" size={32} />
      <Label variant="dash" colour="ground" adjustsFontSizeToFit>
        {text.problems[problem]}
      </Label>
      <Button variant="dash" label={action} style={styles.button} onPress={mend} />
    </View>
  );
});

const styles = StyleSheet.create({
  plate: { flex: 1, justifyContent: 'space-between', padding: SPACE.l, borderRadius: RADIUS.sign },
  button: { minHeight: TARGET.driving },
});
