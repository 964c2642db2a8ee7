import { useState, type PropsWithChildren } from 'react';
import { View, type ViewStyle } from 'react-native';
import { HoldPad } from '@/components/controls/HoldPad';
import { HEADING_ICONS, type Heading, type Steering } from '@/components/controls/useSteering';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useBindings } from '@/hooks/useBindings';
import { themedStyles } from '@/hooks/useTheme';
import { PadGroup } from '@/lib/controls/padGroup';
import { DISABLED_OPACITY, radius, space } from '@/theme/theme';

/** Round keys can be larger than a third of their cluster without touching. */
const FACE_BUTTON_SHARE = 0.36;

/** Places a key on a three by three grid. */
function cell(side: number, key: number, column: number, row: number): ViewStyle {
  const step = (side - key) / 2;
  return { position: 'absolute', width: key, height: key, left: column * step, top: row * step };
}

/** The round well that four keys sit in. */
function Cluster({ side, children }: PropsWithChildren<{ side: number }>) {
  const styles = useStyles();
  const isConnected = useIsConnected();
  return (
    <View style={{ width: side, height: side }}>
      <View style={[styles.well, !isConnected && styles.disabled]} />
      {children}
    </View>
  );
}

export function DirectionPad({ side, steering }: { side: number; steering: Steering }) {
  const styles = useStyles();
  const tip = side / 7;
  const key = (heading: Heading, column: number, row: number, shape: ViewStyle) => (
    <HoldPad {...steering.pad(heading)} style={[cell(side, side / 3, column, row), styles.arrow, shape]}>
      <Icon glyph={HEADING_ICONS[heading]} size={26} />
    </HoldPad>
  );
  return (
    <Cluster side={side}>
      {key('forward', 1, 0, { borderTopLeftRadius: tip, borderTopRightRadius: tip })}
      {key('left', 0, 1, { borderTopLeftRadius: tip, borderBottomLeftRadius: tip })}
      {key('right', 2, 1, { borderTopRightRadius: tip, borderBottomRightRadius: tip })}
      {key('back', 1, 2, { borderBottomLeftRadius: tip, borderBottomRightRadius: tip })}
    </Cluster>
  );
}

export function FaceButtons({ side }: { side: number }) {
  const at = (column: number, row: number) => cell(side, side * FACE_BUTTON_SHARE, column, row);
  return (
    <Cluster side={side}>
      <FaceButton name="a" place={at(1, 2)} />
      <FaceButton name="b" place={at(2, 1)} />
      <FaceButton name="x" place={at(0, 1)} />
      <FaceButton name="y" place={at(1, 0)} />
    </Cluster>
  );
}

function FaceButton({ name, place }: { name: 'a' | 'b' | 'x' | 'y'; place: ViewStyle }) {
  const styles = useStyles();
  const { link } = useApp();
  const isConnected = useIsConnected();
  const binding = useBindings('gamepad')[name];
  const [pad] = useState(() => new PadGroup(link, `gamepad.${name}`));
  const letter = name.toUpperCase();
  return (
    <HoldPad
      label={letter}
      disabled={!isConnected}
      onPress={() => pad.press(name, binding)}
      onRelease={() => pad.letGo()}
      style={[place, styles.round]}
    >
      <Text variant="title" color="primaryText" maxFontSizeMultiplier={1.3}>
        {letter}
      </Text>
    </HoldPad>
  );
}

const useStyles = themedStyles((colors) => ({
  well: {
    position: 'absolute',
    inset: -space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  disabled: { opacity: DISABLED_OPACITY },
  arrow: { borderRadius: radius.field },
  round: { borderRadius: radius.round },
}));
