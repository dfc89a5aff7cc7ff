import Pencil from 'lucide-react-native/icons/pencil';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconButton } from '../../design/IconButton';
import { Label } from '../../design/Label';
import { Tappable } from '../../design/Tappable';
import { SPACE, useColours } from '../../design/theme';
import type { CustomPersona } from '../../personas/persona';
import { useApp } from '../appContext';
import { PersonaRow } from './PersonaRow';

/** A swipe uncovers Delete. Screen readers, which cannot swipe, get it as an action. */
export function CustomPersonaRow({
  persona,
  onEdit,
}: {
  persona: CustomPersona;
  onEdit: () => void;
}) {
  const { personas, text } = useApp();
  const { danger } = useColours();
  const label = text.personas.delete;
  const remove = () => void personas.remove(persona.id);

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={() => (
        <Tappable
          aria-label={label}
          style={{ backgroundColor: danger, paddingHorizontal: SPACE.xl }}
          onPress={remove}
        >
          <Label variant="strong" colour="ground">
            {label}
          </Label>
        </Tappable>
      )}
    >
      <PersonaRow
        persona={persona}
        accessibilityActions={[{ name: 'delete', label }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && remove()}
      >
        <IconButton icon={Pencil} label={text.personas.edit(persona.name)} onPress={onEdit} />
      </PersonaRow>
    </Swipeable>
  );
}
