import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect } from 'react';
import { Group } from '../../design/Group';
import { IconButton } from '../../design/IconButton';
import { Label } from '../../design/Label';
import { Page } from '../../design/Page';
import { MAX_CUSTOM_PERSONAS } from '../../personas/Personas';
import { PRESETS } from '../../personas/presets';
import { useApp } from '../appContext';
import type { StackProps } from '../routes';
import { Screen } from '../Screen';
import { CustomPersonaRow } from './CustomPersonaRow';
import { PersonaRow } from './PersonaRow';

export const PersonasScreen = observer(function PersonasScreen({
  navigation,
}: StackProps<'Personas'>) {
  const { personas, text } = useApp();
  const { custom, isFull } = personas;
  const words = text.personas;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon={Plus}
          label={words.add}
          disabled={isFull}
          onPress={() => navigation.navigate('PersonaEditor', {})}
        />
      ),
    });
  }, [navigation, words, isFull]);

  return (
    <Screen>
      <Page>
        {isFull && <Label role="alert">{words.full(MAX_CUSTOM_PERSONAS)}</Label>}
        <Group title={words.presets}>
          {PRESETS.map((persona) => (
            <PersonaRow key={persona.id} persona={persona} />
          ))}
        </Group>
        <Group
          title={`${words.custom} · ${custom.length}/${MAX_CUSTOM_PERSONAS}`}
          footer={custom.length > 0 ? words.swipeHint : words.empty}
        >
          {custom.map((persona) => (
            <CustomPersonaRow
              key={persona.id}
              persona={persona}
              onEdit={() => navigation.navigate('PersonaEditor', { id: persona.id })}
            />
          ))}
        </Group>
      </Page>
    </Screen>
  );
});
