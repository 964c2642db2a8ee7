import { Direction } from '@/components/ui/Direction';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { clamp } from '@/lib/numbers';
import { space, typeScale } from '@/theme/theme';

const NARROWEST_TILE_WIDTH = 126;
/** Every monospace character is this share of its font size wide. */
const CHARACTER_WIDTH = 0.6;

interface FigureProps {
  value: string;
  unit: string;
  isStale: boolean;
}

/** A value in large figures, with its unit. Its sign and unit stay on their sides in every language. */
export function Figure({ value, unit, isStale }: FigureProps) {
  const { mono, figure } = typeScale;
  const fitting = (NARROWEST_TILE_WIDTH / CHARACTER_WIDTH - unit.length * mono.fontSize) / value.length;
  const fontSize = clamp(Math.floor(fitting), mono.fontSize, figure.fontSize);
  return (
    <Row>
      <Direction direction="ltr" style={{ flexShrink: 1 }}>
        <Row wrap gap="none" align="baseline" style={{ columnGap: space.xs }}>
          <Text variant="figure" color={isStale ? 'secondaryText' : 'text'} style={{ fontSize }}>
            {value}
          </Text>
          {unit ? (
            <Text variant="mono" color="secondaryText">
              {unit}
            </Text>
          ) : null}
        </Row>
      </Direction>
    </Row>
  );
}
