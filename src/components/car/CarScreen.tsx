import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HoldPad } from '@/components/controls/HoldPad';
import { ReadyControlScreen } from '@/components/controls/ReadyControlScreen';
import { Slider } from '@/components/controls/Slider';
import { Card } from '@/components/ui/Card';
import { Direction } from '@/components/ui/Direction';
import { Icon } from '@/components/ui/Icon';
import { icons, type Glyph } from '@/components/ui/icons';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useBindings } from '@/hooks/useBindings';
import { useT } from '@/hooks/useLocale';
import { PadGroup } from '@/lib/controls/padGroup';
import { BYTE_RANGE } from '@/lib/wire/bindings';
import { space } from '@/theme/theme';

export function CarScreen() {
  const t = useT();
  const { link } = useApp();
  const disabled = !useIsConnected();
  const bindings = useBindings('car');
  const [pads] = useState(() => new PadGroup(link, 'car.drive'));
  const [speed, setSpeed] = useState(200);

  const pad = (name: 'forward' | 'back' | 'left' | 'right', glyph: Glyph) => (
    <HoldPad
      label={t(`commands.parts.${name}`)}
      disabled={disabled}
      onPress={() => pads.press(name, { ...bindings[name], release: bindings.stop.command })}
      onRelease={(how) => (how === 'lifted' ? pads.lift(name) : pads.letGo())}
      style={styles.cell}
    >
      <Icon glyph={glyph} size={36} />
      <Text variant="label">{t(`commands.parts.${name}`)}</Text>
    </HoldPad>
  );
  const gap = <View style={styles.cell} />;

  return (
    <ReadyControlScreen control="car" fixed>
      <Card>
        <Slider
          label={t('commands.parts.speed')}
          range={BYTE_RANGE}
          value={speed}
          disabled={disabled}
          onChange={(v) => link.value('car.speed', bindings.speed.line({ v }))}
          onSettle={setSpeed}
        />
      </Card>
      <Direction direction="ltr" style={styles.cross}>
        <Row fill align="stretch">
          {gap}
          {pad('forward', icons.up)}
          {gap}
        </Row>
        <Row fill align="stretch">
          {pad('left', icons.left)}
          {gap}
          {pad('right', icons.right)}
        </Row>
        <Row fill align="stretch">
          {gap}
          {pad('back', icons.down)}
          {gap}
        </Row>
      </Direction>
    </ReadyControlScreen>
  );
}

const styles = StyleSheet.create({ cross: { flex: 1, gap: space.sm }, cell: { flex: 1 } });
