import { glyph, icons, type Glyph } from '@/components/ui/icons';
import type { Locale } from '@/i18n/locale';
import type { Latest } from '@/lib/readings/series';
import { formatOf, wellKnown, type SensorTile } from '@/lib/readings/tile';

const ICONS: [keyOrUnit: RegExp, Glyph][] = [
  [/^temp|temp\b|°[cf]/i, glyph('thermometer.medium', 'device_thermostat')],
  [/\b(hum|rain)|moist|soil|water/i, glyph('drop', 'water_drop')],
  [/press|hpa$/i, glyph('barometer', 'speed')],
  [/light|lux|ldr/i, glyph('sun.max', 'light_mode')],
  [/volt|batt|power| m?[VAW]$/, glyph('bolt', 'bolt')],
  [/dist| [cm]m$/, glyph('ruler', 'straighten')],
  [/co2|gas|wind|ppm$|^pm\d/, glyph('wind', 'air')],
];

/** How a tile shows its key and values, in the app's language. */
export function tileView(tile: SensorTile, latest: Latest | undefined, { t, formatNumber }: Locale) {
  const { unit, decimals } = formatOf(tile, latest);
  const kind = wellKnown(tile.key)?.kind;
  const format = (value: number, extraDecimals = 0) => formatNumber(value, decimals + extraDecimals);
  return {
    label: tile.label || (kind ? t(`readings.${kind}`) : tile.key),
    icon: ICONS.find(([pattern]) => pattern.test(`${tile.key} ${unit}`))?.[1] ?? icons.readings,
    unit,
    format,
    formatWithUnit: (value: number, extraDecimals = 0) => `${format(value, extraDecimals)} ${unit}`.trim(),
  };
}

export type TileView = ReturnType<typeof tileView>;
