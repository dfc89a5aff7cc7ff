import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ icon, label, ...props }: Props) {
  return (
    <Tappable aria-label={label} style={{ alignItems: 'center' }} {...props}>
      <Icon of={icon} />
    </Tappable>
  );
}
