import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';
import { RADIUS, SPACE, TYPE, useColours } from './theme';

export interface ButtonProps extends TappableProps {
  label: string;
  icon?: LucideIcon;
  /** Stands above the label, in place of an icon. */
  caption?: string;
  isPrimary?: boolean;
  variant?: 'strong' | 'dash' | 'dashMain';
}

export function Button({
  label,
  icon,
  caption,
  isPrimary,
  variant = 'strong',
  style,
  ...props
}: ButtonProps) {
  const { accent, surface, line } = useColours();
  const fill = {
    backgroundColor: isPrimary ? accent : surface,
    borderColor: isPrimary ? accent : line,
  };
  // On the dashboard a button cannot grow, so its label gives way.
  const fit = variant !== 'strong' && {
    numberOfLines: label.includes(' ') && !caption ? 2 : 1,
    adjustsFontSizeToFit: true,
  };
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, caption !== undefined && styles.stacked, fill, style]}
      {...props}
    >
      {icon && (
        <Icon of={icon} colour={isPrimary ? 'onAccent' : 'accent'} size={TYPE[variant].fontSize} />
      )}
      {caption !== undefined && (
        <Label variant="dashCaption" colour="accent">
          {caption}
        </Label>
      )}
      <Label variant={variant} colour={isPrimary ? 'onAccent' : 'ink'} {...fit}>
        {label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  stacked: { flexDirection: 'column' },
});
