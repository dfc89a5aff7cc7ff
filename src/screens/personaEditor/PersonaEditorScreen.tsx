import { zodResolver } from '@hookform/resolvers/zod';
import { useHeaderHeight } from '@react-navigation/elements';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardAvoidingView } from 'react-native';
import { Label } from '../../design/Label';
import { Tappable } from '../../design/Tappable';
import { SPACE } from '../../design/theme';
import { personaDraft, type PersonaDraft } from '../../personas/persona';
import { DEFAULT_PRESET_ID } from '../../personas/presets';
import { useApp } from '../appContext';
import type { StackProps } from '../routes';
import { Screen } from '../Screen';
import { PersonaForm } from './PersonaForm';

const BLANK: PersonaDraft = { name: '', stylePrompt: '', takesAfter: DEFAULT_PRESET_ID };

export function PersonaEditorScreen({ navigation, route }: StackProps<'PersonaEditor'>) {
  const { personas, shell, text } = useApp();
  const { editor } = text;
  const { id } = route.params;
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm<PersonaDraft>({
    resolver: zodResolver(personaDraft),
    defaultValues: personas.custom.find((persona) => persona.id === id) ?? BLANK,
    mode: 'onTouched',
  });
  const { isDirty, isSubmitting } = formState;

  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    void shell
      .confirm({
        title: editor.discardTitle,
        message: editor.discardMessage,
        action: editor.discard,
        cancel: text.common.cancel,
      })
      .then((discards) => discards && navigation.dispatch(data.action));
  });

  // Only after a render as saved does the guard above let go.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  // Save is in the header, where the keyboard cannot hide it.
  useLayoutEffect(() => {
    const save = handleSubmit(async (draft) => {
      setIsSaved(await (id ? personas.edit(id, draft) : personas.add(draft)));
    });
    navigation.setOptions({
      title: id ? editor.editTitle : editor.newTitle,
      headerRight: () => (
        <Tappable
          aria-label={editor.save}
          disabled={isSubmitting || isSaved}
          style={{ paddingHorizontal: SPACE.m }}
          onPress={save}
        >
          <Label variant="strong" colour="accent" maxFontSizeMultiplier={1.4}>
            {editor.save}
          </Label>
        </Tappable>
      ),
    });
  }, [navigation, handleSubmit, personas, editor, id, isSubmitting, isSaved]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={{ flex: 1 }}
    >
      <Screen>
        <PersonaForm control={control} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
