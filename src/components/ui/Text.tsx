import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from '@/hooks/useTheme';
import { typeScale, type ColorName, type TextVariant } from '@/theme/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

/** Phones mirror `left` in a right-to-left layout; browsers have `start` for that. */
export const ALIGN_START = (Platform.OS === 'web' ? 'start' : 'left') as 'left';
export const MAX_FONT_SCALE = 2;

export function Text({ variant = 'body', color = 'text', centered = false, style, ...rest }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...rest}
      style={[
        typeScale[variant],
        { color: colors[color], textAlign: centered ? 'center' : ALIGN_START },
        style,
      ]}
    />
  );
}
