import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { phoneServices } from './src/phone/services';
import { shell } from './src/phone/shell';
import { useLiveSpeechEngine } from './src/phone/useLiveSpeechEngine';
import { Root } from './src/screens/Root';

// At module scope, because the phone can run the location task with no screen at all.
const services = phoneServices();

registerRootComponent(function Main() {
  useLiveSpeechEngine();
  return createElement(Root, { services, shell });
});
