import { memo, useId } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';
import { colourOf, PURE_COLOURS } from '@/lib/lights/colour';
import { BLEND, hueAtAngle, pointAtAngle, PURE_HUE_STEP } from '@/lib/lights/wheel';
import { PALETTES } from '@/theme/theme';

/** A browser would otherwise paint every gradient again each time the marker moves. */
const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } as ViewStyle });
const DISC = 100;
const FACE = 111;
/** The coloured disc's share of the face. A ring of ticks takes the rest. */
export const DISC_SHARE = DISC / FACE;

const WEDGE_DEGREES = 6;
const ANGLES = Array.from({ length: 360 / WEDGE_DEGREES }, (_, index) => index * WEDGE_DEGREES);

const colourAt = (degrees: number) => colourOf({ hue: hueAtAngle(degrees), saturation: 100 });

function between(from: ReturnType<typeof pointAtAngle>, to: typeof from) {
  return { x1: from.x, y1: from.y, x2: to.x, y2: to.y };
}

/** Each wedge runs on under the next, so that no seam shows. */
function wedgePath(degrees: number): string {
  const [from, to] = [degrees - 1, degrees + WEDGE_DEGREES + 1].map((angle) => {
    const { x, y } = pointAtAngle(angle, DISC);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M0 0L${from}A${DISC} ${DISC} 0 0 1 ${to}Z`;
}

/** SVG has no conic gradient, so the hues are wedges, under a white centre that fades outward. */
export const WheelFace = memo(function WheelFace({ size }: { size: number }) {
  const colors = useColors();
  const id = useId();
  return (
    <View style={OWN_LAYER}>
      <Svg width={size} height={size} viewBox={`${-FACE} ${-FACE} ${2 * FACE} ${2 * FACE}`}>
        <Defs>
          {ANGLES.map((angle) => (
            <LinearGradient
              key={angle}
              id={`${id}${angle}`}
              gradientUnits="userSpaceOnUse"
              {...between(
                pointAtAngle(angle, DISC * BLEND.max),
                pointAtAngle(angle + WEDGE_DEGREES, DISC * BLEND.max),
              )}
            >
              <Stop offset={0} stopColor={colourAt(angle)} />
              <Stop offset={1} stopColor={colourAt(angle + WEDGE_DEGREES)} />
            </LinearGradient>
          ))}
          <RadialGradient id={id} gradientUnits="userSpaceOnUse" cx={0} cy={0} fx={0} fy={0} r={DISC}>
            <Stop offset={BLEND.min} stopColor={PURE_COLOURS.white} />
            <Stop offset={BLEND.max} stopColor={PURE_COLOURS.white} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {ANGLES.map((angle) => (
          <Path key={angle} d={wedgePath(angle)} fill={`url(#${id}${angle})`} />
        ))}
        <Circle r={DISC} fill={`url(#${id})`} />
        <Circle
          r={DISC * BLEND.min}
          fill="none"
          stroke={PALETTES.light.strongBorder}
          strokeWidth={0.6}
          strokeDasharray="2 2"
        />
        {ANGLES.map((angle) => {
          const isPure = angle % PURE_HUE_STEP === 0;
          return (
            <Line
              key={angle}
              {...between(
                pointAtAngle(angle, DISC + 4.5),
                pointAtAngle(angle, isPure ? FACE - 1.5 : DISC + 7),
              )}
              stroke={isPure ? colourAt(angle) : colors.border}
              strokeWidth={isPure ? 3 : 1}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
    </View>
  );
});
