import { Text, type TextProps } from 'react-native';
import { TYPE, useColours, type Colour } from './theme';

type Variant = keyof typeof TYPE;

// Guide's text is already sized for a dashboard, and that screen may not scroll.
const MAX_SCALE: Partial<Record<Variant, number>> = {
  dashMain: 1,
  dash: 1,
  dashCaption: 1,
  headline: 1.5,
};

interface Props extends TextProps {
  variant?: Variant;
  colour?: Colour;
}

export function Label({ variant = 'body', colour = 'ink', style, ...props }: Props) {
  const colours = useColours();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      style={[TYPE[variant], { color: colours[colour], flexShrink: 1 }, style]}
      {...props}
    />
  );
}
