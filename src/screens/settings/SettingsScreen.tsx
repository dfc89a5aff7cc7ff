import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { observer } from 'mobx-react-lite';
import { Group } from '../../design/Group';
import { Page } from '../../design/Page';
import { ChoiceRow, Row } from '../../design/Row';
import { GAP_MINUTES, NARRATION_MODES, SPEECH_RATE } from '../../settings/Settings';
import { useApp } from '../appContext';
import { LANGUAGE_NAMES } from '../../languages/screens/screenText';
import { personaName } from '../personaName';
import type { StackNavigation } from '../routes';
import { Screen } from '../Screen';
import { SliderRow } from './SliderRow';
import { SwitchRow } from './SwitchRow';

export const SettingsScreen = observer(function SettingsScreen() {
  const { guide, lines, personas, settings, shell, text } = useApp();
  const navigation = useNavigation<StackNavigation>();
  const { values } = settings;
  const words = text.settings;

  async function clearHistory() {
    const question = {
      title: words.clear,
      message: words.clearMessage,
      action: words.clear,
      cancel: text.common.cancel,
    };
    if (await shell.confirm(question)) await guide.clearHistory();
  }

  return (
    <Screen>
      <Page>
        <Group title={words.voice}>
          <Row
            title={text.personas.title}
            detail={personaName(personas.active.id, personas.active.name, text)}
            trailing={ChevronRight}
            onPress={() => navigation.navigate('Personas')}
          />
          <Row
            title={words.language}
            detail={LANGUAGE_NAMES[values.language]}
            trailing={ChevronRight}
            onPress={() => navigation.navigate('Language')}
          />
          <SliderRow
            title={words.rate}
            range={SPEECH_RATE}
            value={values.speechRate}
            format={(rate) => `${rate.toFixed(1)}×`}
            onChange={(speechRate) => settings.update({ speechRate })}
          />
          <Row
            title={words.voiceTest}
            trailing={Volume2}
            onPress={() => guide.play(lines.voiceTest())}
          />
        </Group>

        <Group title={words.driving}>
          <SliderRow
            title={words.gap}
            range={GAP_MINUTES}
            value={values.minGapMin}
            format={words.minutes}
            onChange={(minGapMin) => settings.update({ minGapMin })}
          />
          <SwitchRow
            title={words.miles}
            isOn={values.distanceUnit === 'mi'}
            onChange={(isOn) => settings.update({ distanceUnit: isOn ? 'mi' : 'km' })}
          />
        </Group>

        <Group title={words.mode}>
          {NARRATION_MODES.map((mode) => (
            <ChoiceRow
              key={mode}
              title={text.modes[mode].name}
              detail={text.modes[mode].detail}
              isChosen={values.mode === mode}
              onPress={() => settings.update({ mode })}
            />
          ))}
        </Group>

        <Group title={words.app}>
          <Row
            title={text.about.title}
            trailing={ChevronRight}
            onPress={() => navigation.navigate('About')}
          />
          <Row
            title={words.replayOnboarding}
            onPress={() => settings.update({ onboardingDone: false })}
          />
          <Row title={words.clear} colour="danger" onPress={clearHistory} />
        </Group>
      </Page>
    </Screen>
  );
});
