import { Platform } from 'react-native';
import { appleMapsUrl } from '../../src/magazine/links';
import { shell as phone } from '../../src/phone/shell';
import { FakeShell } from '../standIns/FakeShell';

/** React Native's alerts and settings link do nothing in a browser, which gets its own. */
export const devShell =
  Platform.OS === 'web'
    ? new FakeShell(
        async (link) => void window.open(link.kind === 'map' ? appleMapsUrl(link) : link.url),
        async () => window.alert('Set Location in the drive panel.'),
        async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
      )
    : new FakeShell(phone.openLink, phone.openSettings, phone.confirm);
