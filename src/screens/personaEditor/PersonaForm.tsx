import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../design/Button';
import { Chips } from '../../design/Chips';
import { Group } from '../../design/Group';
import { Label } from '../../design/Label';
import { Page } from '../../design/Page';
import { ChoiceRow } from '../../design/Row';
import { SPACE } from '../../design/theme';
import { NAME_LENGTH, STYLE_LENGTH, type PersonaDraft } from '../../personas/persona';
import { PRESET_IDS } from '../../personas/presets';
import { useApp } from '../appContext';
import { CountedField } from './CountedField';

function withTone(style: string, tone: string): string {
  const typed = style.trimEnd();
  if (!typed) return tone;
  return /\p{P}$/u.test(typed) ? `${typed} ${tone}` : `${typed}, ${tone}`;
}

export function PersonaForm({ control }: { control: Control<PersonaDraft> }) {
  const { editor, presets } = useApp().text;
  const style = useController({ control, name: 'stylePrompt' }).field;
  const takesAfter = useController({ control, name: 'takesAfter' }).field;

  return (
    <Page keyboardDismissMode="interactive">
      <CountedField
        control={control}
        name="name"
        label={editor.name}
        length={NAME_LENGTH}
        tooShort={editor.nameMissing}
      />
      <CountedField
        control={control}
        name="stylePrompt"
        label={editor.style}
        length={STYLE_LENGTH}
        tooShort={editor.tooShort(STYLE_LENGTH.min)}
        placeholder={editor.styleExample}
        multiline
      />
      <View style={{ gap: SPACE.s }}>
        <Label role="heading" variant="strong">
          {editor.addTone}
        </Label>
        <Chips>
          {editor.tones.map((tone) => (
            <Button
              key={tone}
              label={tone}
              onPress={() => style.onChange(withTone(style.value, tone))}
            />
          ))}
        </Chips>
      </View>
      <Group title={editor.takesAfter} footer={editor.takesAfterHint}>
        {PRESET_IDS.map((id) => (
          <ChoiceRow
            key={id}
            title={presets[id].name}
            detail={presets[id].taste}
            isChosen={takesAfter.value === id}
            onPress={() => takesAfter.onChange(id)}
          />
        ))}
      </Group>
    </Page>
  );
}
