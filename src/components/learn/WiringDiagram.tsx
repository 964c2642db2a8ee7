import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';
import { Direction } from '@/components/ui/Direction';
import type { Build } from '@/content/projects';
import { useT } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';
import { font, radius } from '@/theme/theme';
import { DIAGRAM_WIDTH, drawWiring } from './drawWiring';

const FONT_SIZE = 12;
const MAX_WIDTH = 420;

export function WiringDiagram(build: Build) {
  const t = useT();
  const colors = useColors();
  const { boxes, wires, symbols, dots, labels, height } = drawWiring(build);
  return (
    <Direction direction="ltr" style={{ width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' }}>
      <View
        accessible
        role="img"
        aria-label={t('learn.wiring.diagram')}
        style={{ aspectRatio: DIAGRAM_WIDTH / height }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${height}`}>
          {boxes.map(({ isBoard, ...box }, index) => (
            <Rect
              key={index}
              {...box}
              rx={radius.field}
              fill={isBoard ? colors.primaryWash : colors.raised}
              stroke={isBoard ? colors.icon : colors.strongBorder}
            />
          ))}
          {wires.map(({ path, color }, index) => (
            <Path key={index} d={path} fill="none" stroke={colors[color]} strokeWidth={2} />
          ))}
          {symbols.map((path) => (
            <Path key={path} d={path} fill={colors.card} stroke={colors.text} strokeWidth={1.5} />
          ))}
          {dots.map(({ x, y, color }, index) => (
            <Circle key={index} cx={x} cy={y} r={3.5} fill={colors[color]} />
          ))}
          {labels.map(({ x, y, text, anchor, isTitle }, index) => (
            <SvgText
              key={index}
              x={x}
              y={y + FONT_SIZE / 3}
              textAnchor={anchor}
              fontSize={FONT_SIZE}
              fontFamily={isTitle ? font.bold : font.mono}
              fill={colors.text}
            >
              {text}
            </SvgText>
          ))}
        </Svg>
      </View>
    </Direction>
  );
}
