import { memo, useEffect } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';
import { armFigure, BASE_SCALE, FLOOR_RADIUS, FLOOR_TILT, VIEW_BOX, type ArmFigure } from '@/lib/arm/figure';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Follows the arm's position through a shared value, so a move renders nothing. */
export const ArmDrawing = memo(function ArmDrawing({ style }: Pick<ViewProps, 'style'>) {
  const t = useT();
  const colors = useColors();
  const { position } = useApp().arm;
  const angles = useSharedValue(position.getState().angles);
  useEffect(() => {
    const follow = () => angles.set(position.getState().angles);
    follow();
    return position.subscribe(follow);
  }, [angles, position]);
  const figure = useDerivedValue(() => armFigure(angles.get()));

  const stroke = (part: keyof ArmFigure, color: string, width: number) => (
    <Stroke figure={figure} part={part} color={color} width={width} />
  );
  const limb = (part: keyof ArmFigure, width: number) => (
    <>
      {stroke(part, colors.secondaryText, width + 2.5)}
      {stroke(part, colors.raised, width)}
    </>
  );
  const ring = (radius: number) => ({ rx: radius, ry: radius * FLOOR_TILT });

  return (
    <View accessible role="img" aria-label={t('arm.drawing')} style={style}>
      <Svg viewBox={VIEW_BOX} width="100%" height="100%">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Ellipse {...ring(FLOOR_RADIUS)} fill={colors.primaryWash} stroke={colors.border} />
          <Ellipse {...ring(FLOOR_RADIUS * 0.66)} stroke={colors.border} strokeDasharray="3 5" />
          <Path d={BASE_SCALE} stroke={colors.strongBorder} />
          {stroke('shadow', colors.divider, 9)}
          {stroke('heading', colors.icon, 1.25)}
          {stroke('pointer', colors.icon, 8)}
          <G fill={colors.raised} stroke={colors.secondaryText} strokeWidth={1.25}>
            <Path d="M-34 -7V0A34 9.5 0 0 0 34 0V-7" />
            <Ellipse {...ring(34)} cy={-7} />
            <Path d="M-12 -34L-18 -8A18 5 0 0 0 18 -8L12 -34A12 12 0 0 0 -12 -34" />
          </G>
          {limb('upperArm', 20)}
          {limb('forearm', 17)}
          {limb('hand', 9)}
          {stroke('thumb', colors.text, 4.5)}
          {stroke('finger', colors.icon, 4.5)}
          {stroke('hubs', colors.icon, 13)}
          {stroke('hubs', colors.onPrimary, 4.5)}
        </G>
      </Svg>
    </View>
  );
});

interface StrokeProps {
  figure: Pick<SharedValue<ArmFigure>, 'get'>;
  part: keyof ArmFigure;
  color: string;
  width: number;
}

function Stroke({ figure, part, color, width }: StrokeProps) {
  const animatedProps = useAnimatedProps(() => ({ d: figure.get()[part] }));
  return <AnimatedPath animatedProps={animatedProps} stroke={color} strokeWidth={width} />;
}
