import { useImperativeHandle, useState, type Ref } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { icons } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { channelsOf } from '@/lib/lights/colour';
import { radius, size } from '@/theme/theme';

export interface ColourReadoutHandle {
  /** Shows the colour under a finger or, without one, returns to `colour`. */
  show(passing?: string): void;
}

/** The live swatch with its numbers. It is all that a drag on the wheel renders. */
export function ColourReadout({ colour, ref }: { colour: string; ref: Ref<ColourReadoutHandle> }) {
  const t = useT();
  const styles = useStyles();
  const [passing, show] = useState<string>();
  useImperativeHandle(ref, () => ({ show }), []);
  const shown = passing ?? colour;

  return (
    <Row gap="gap">
      <View testID="swatch" style={[styles.swatch, { backgroundColor: shown }]} />
      <Column gap="none" fill>
        <Row gap="xs">
          <Text variant="mono" maxFontSizeMultiplier={1.3} style={styles.hex}>
            {shown}
          </Text>
          <Icon glyph={icons.edit} size={16} />
        </Row>
        <Text variant="monoSmall" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
          {t('lights.channels', channelsOf(shown))}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  hex: { fontSize: 18, lineHeight: 24, writingDirection: 'ltr' },
  swatch: {
    width: size.target,
    height: size.target,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
