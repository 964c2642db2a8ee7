import { View } from 'react-native';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Build } from '@/content/projects';
import { useT } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';
import type { Translate } from '@/i18n/translator';
import { wiringOf, type Wire } from '@/lib/sketch/circuit';
import { space } from '@/theme/theme';
import { WIRE_COLORS } from './drawWiring';
import { leftToRight } from './leftToRight';

const PIN_COLUMN = { flex: 1 };
const END_COLUMN = { flex: 2 };

function endsOf({ to, end, inSeries, toGround }: Wire, t: Translate): string[] {
  if (to === 'supply') return [t('learn.wiring.supplyPlus')];
  const through = (pin: string, resistor: string) => t('learn.wiring.through', { pin, resistor });
  return [
    inSeries ? through(end, inSeries) : leftToRight(end),
    ...(toGround ? [through('GND', toGround)] : []),
  ];
}

function WireRow({ wire }: { wire: Wire }) {
  const t = useT();
  const backgroundColor = useColors()[WIRE_COLORS[wire.to]];
  return (
    <Row role="row" align="flex-start">
      <Row role="cell" style={PIN_COLUMN}>
        <View style={{ width: 12, height: 3, borderRadius: 2, backgroundColor }} />
        <Text variant="mono" style={{ flexShrink: 1 }}>
          {wire.pin}
        </Text>
      </Row>
      <Column role="cell" gap="none" align="flex-start" style={END_COLUMN}>
        {endsOf(wire, t).map((end) => (
          <Text key={end} variant="mono">
            {end}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

export function PinTable(build: Build) {
  const t = useT();
  return (
    <Card role="table" aria-label={t('learn.wiring.pinTable')} style={{ gap: space.gap }}>
      <Row role="row">
        <Text role="columnheader" variant="label" color="secondaryText" style={PIN_COLUMN}>
          {t('learn.wiring.pin')}
        </Text>
        <Text role="columnheader" variant="label" color="secondaryText" style={END_COLUMN}>
          {t('learn.wiring.connectsTo')}
        </Text>
      </Row>
      {wiringOf(build).map(({ part, label, wires }) => (
        <Column key={label} role="rowgroup">
          <Divider />
          <View role="row">
            <Text role="rowheader" variant="label">
              {t(`learn.parts.${part.name}`)} · {leftToRight(label)}
            </Text>
          </View>
          {wires.map((wire) => (
            <WireRow key={wire.pin} wire={wire} />
          ))}
        </Column>
      ))}
    </Card>
  );
}
