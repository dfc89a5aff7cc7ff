import { Switch, View } from 'react-native';
import { Label } from '../../design/Label';
import { rowStyles } from '../../design/Row';
import { useColours } from '../../design/theme';

interface Props {
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

export function SwitchRow({ title, isOn, onChange }: Props) {
  const { accent, muted, onSign } = useColours();
  return (
    <View style={rowStyles.row}>
      <Label style={rowStyles.text}>{title}</Label>
      <Switch
        accessibilityLabel={title}
        value={isOn}
        onValueChange={(next) => void onChange(next)}
        trackColor={{ true: accent, false: muted }}
        thumbColor={onSign}
      />
    </View>
  );
}
