import { SymbolView } from 'expo-symbols';
import { memo } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/theme';
import { icons, type Glyph } from './icons';

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}

const POINTS_ALONG_TEXT = [icons.back, icons.next, icons.send];

/** Decoration only: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({ glyph, size = 20, color = 'icon' }: IconProps) {
  const colors = useColors();
  const isMirrored = useLocale().direction === 'rtl' && POINTS_ALONG_TEXT.includes(glyph);
  // Android draws the symbol as text, which would grow out of its box with the phone's font size.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden style={{ pointerEvents: 'none', transform: [{ scaleX: isMirrored ? -1 : 1 }] }}>
      <SymbolView
        name={glyph}
        size={glyphSize}
        tintColor={colors[color]}
        style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
      />
    </View>
  );
});
