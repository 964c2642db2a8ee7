import {
  Text as NativeText,
  Platform,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';
import { font, typeScale, type ColorName, type TextVariant } from '@/theme/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

/** Phones mirror `left` in a right-to-left layout; browsers have `start` for that. */
const ALIGN_START = (Platform.OS === 'web' ? 'start' : 'left') as 'left';
export const MAX_FONT_SCALE = 2;

const SYSTEM_FONTS: Partial<Record<string, TextStyle>> = {
  [font.regular]: { fontFamily: 'System' },
  [font.bold]: { fontFamily: 'System', fontWeight: '700', letterSpacing: 0 },
};

export function Text({ variant = 'body', color = 'text', centered = false, style, ...rest }: TextProps) {
  const colors = useColors();
  const { usesSystemFont } = useLocale();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[
        typeScale[variant],
        usesSystemFont && SYSTEM_FONTS[typeScale[variant].fontFamily],
        { color: colors[color], textAlign: centered ? 'center' : ALIGN_START },
        style,
      ]}
    />
  );
}
