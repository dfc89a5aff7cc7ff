import { useController, type Control } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Label } from '../../design/Label';
import { RADIUS, SPACE, TARGET, TYPE, useColours } from '../../design/theme';
import { visibleLength, type LengthRule, type PersonaDraft } from '../../personas/persona';
import { useApp } from '../appContext';

interface Props extends Pick<TextInputProps, 'multiline' | 'placeholder'> {
  control: Control<PersonaDraft>;
  name: 'name' | 'stylePrompt';
  label: string;
  length: LengthRule;
  tooShort: string;
}

export function CountedField({ control, name, label, length, tooShort, ...input }: Props) {
  const { text } = useApp();
  const { surface, ink, muted, danger } = useColours();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const count = visibleLength(value);
  const problem = count > length.max ? text.editor.tooLong(length.max) : error && tooShort;

  return (
    <View style={styles.field}>
      <Label variant="strong">{label}</Label>
      <TextInput
        {...input}
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholderTextColor={muted}
        style={[
          styles.input,
          input.multiline && styles.tall,
          { backgroundColor: surface, color: ink, borderColor: problem ? danger : muted },
        ]}
      />
      <View style={styles.footer}>
        {problem !== undefined && (
          <Label role="alert" variant="caption" colour="danger">
            {problem}
          </Label>
        )}
        <Label variant="caption" colour={problem ? 'danger' : 'muted'} style={styles.counter}>
          {`${count}/${length.max}`}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  input: {
    minHeight: TARGET.thumb,
    padding: SPACE.m,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontSize: TYPE.body.fontSize,
  },
  tall: { minHeight: 120, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: SPACE.m },
  counter: { marginLeft: 'auto', flexShrink: 0 },
});
