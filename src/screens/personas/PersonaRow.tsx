import Volume2 from 'lucide-react-native/icons/volume-2';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { IconButton } from '../../design/IconButton';
import { ChoiceRow } from '../../design/Row';
import { SPACE, useColours } from '../../design/theme';
import type { Persona } from '../../personas/persona';
import { useApp } from '../appContext';
import { personaName } from '../personaName';

interface Props
  extends PropsWithChildren, Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  persona: Persona;
}

export const PersonaRow = observer(function PersonaRow({ persona, children, ...actions }: Props) {
  const { guide, lines, personas, text } = useApp();
  const name = personaName(persona.id, persona.name, text);
  return (
    <View style={[styles.row, { backgroundColor: useColours().surface }]}>
      <ChoiceRow
        title={name}
        detail={text.presets[persona.takesAfter].taste}
        isChosen={personas.active.id === persona.id}
        style={styles.choice}
        onPress={() => personas.select(persona.id)}
        {...actions}
      />
      {children}
      <IconButton
        icon={Volume2}
        label={text.personas.hear(name)}
        onPress={() => guide.play(lines.sampleOf(persona))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  choice: { flex: 1, paddingRight: 0 },
});
