import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { PICTURE_SIZE, PICTURES, type PictureName } from '@/content/pictures';
import { useColors } from '@/hooks/useTheme';

const SHOWN_SIZE = 72;

export function Picture({ name }: { name: PictureName }) {
  const colors = useColors();
  const { line, accent, solid, detail } = PICTURES[name];
  return (
    <View aria-hidden>
      <Svg width={SHOWN_SIZE} height={SHOWN_SIZE} viewBox={`0 0 ${PICTURE_SIZE} ${PICTURE_SIZE}`}>
        <Rect width={PICTURE_SIZE} height={PICTURE_SIZE} rx={10} fill={colors.primaryWash} />
        <G fill="none" stroke={colors.text} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
          {line ? <Path d={line} /> : null}
          {accent ? <Path d={accent} stroke={colors.icon} /> : null}
          {solid.map((shape) => (
            <Path key={shape} d={shape} fill={colors.card} />
          ))}
          <Path d={detail} stroke={colors.icon} />
        </G>
      </Svg>
    </View>
  );
}
