import { observer } from 'mobx-react-lite';
import { Group } from '../../design/Group';
import { Page } from '../../design/Page';
import { ChoiceRow } from '../../design/Row';
import { LANGUAGES } from '../../languages/language';
import { LANGUAGE_NAMES } from '../../languages/screens/screenText';
import { useApp } from '../appContext';
import { Screen } from '../Screen';

export const LanguageScreen = observer(function LanguageScreen() {
  const { settings } = useApp();
  return (
    <Screen>
      <Page>
        <Group>
          {LANGUAGES.map((language) => (
            <ChoiceRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              accessibilityLanguage={language}
              isChosen={settings.values.language === language}
              onPress={() => settings.update({ language })}
            />
          ))}
        </Group>
      </Page>
    </Screen>
  );
});
