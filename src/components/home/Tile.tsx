import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { Glyph } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWindowShape } from '@/hooks/useLayout';
import { themedStyles } from '@/hooks/useTheme';
import { radius, space } from '@/theme/theme';

export function TileGrid({ children }: PropsWithChildren) {
  return <View style={useStyles().grid}>{children}</View>;
}

export function Tile({ icon, label, onPress }: { icon: Glyph; label: string; onPress(): void }) {
  const styles = useStyles();
  const { isWide } = useWindowShape();
  return (
    <Touchable onPress={onPress} style={[styles.tile, { flexBasis: isWide ? '22%' : '45%' }]}>
      <Icon glyph={icon} size={30} />
      <Text variant="cardTitle" centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { alignSelf: 'stretch' },
}));
