import { StyleSheet } from 'react-native';
import { StopButton } from '@/components/controls/StopButton';
import { useSteering } from '@/components/controls/useSteering';
import { Column, Row } from '@/components/ui/Stack';
import { clamp } from '@/lib/numbers';
import { size, space } from '@/theme/theme';
import { DirectionPad, FaceButtons } from './Clusters';
import { GamepadStick } from './GamepadStick';

/** Three targets across, up to as far as a thumb reaches. */
const CLUSTER = { min: 3 * size.target, max: 240 };
/** The height of Stop, a stick's readout and the gaps around them. */
const TRIMMINGS = 100;

export function GamepadLayout({ width, height }: { width: number; height: number }) {
  const steering = useSteering('gamepad');
  const isOneRow = width > height && width >= 4 * CLUSTER.min;
  const [columns, rows] = isOneRow ? [4, 1] : [2, 2];
  const room = Math.min((width - (columns - 1) * space.md) / columns, (height - TRIMMINGS) / rows);
  const side = Math.floor(clamp(room, CLUSTER.min, CLUSTER.max));

  const directionPad = <DirectionPad side={side} steering={steering} />;
  const faceButtons = <FaceButtons side={side} />;
  const leftStick = <GamepadStick name="leftStick" testID="stick-left" size={side} />;
  const rightStick = <GamepadStick name="rightStick" testID="stick-right" size={side} />;

  // The sticks lie where the thumbs rest, and the keys a short swing inward.
  if (isOneRow) {
    const drop = {
      paddingTop: clamp(height - TRIMMINGS - side, 0, side / 2) + space.md,
      paddingBottom: space.sm,
    };
    return (
      <Column justify="flex-end" style={StyleSheet.absoluteFill}>
        <StopButton {...steering.stop} style={styles.stopBetween} />
        <Row gap="none" align="flex-start" justify="space-between">
          {leftStick}
          <Row gap="none" justify="space-evenly" fill style={drop}>
            {directionPad}
            {faceButtons}
          </Row>
          {rightStick}
        </Row>
      </Column>
    );
  }
  return (
    <Column style={StyleSheet.absoluteFill}>
      <Column justify="space-evenly" fill>
        <Row gap="none" justify="space-between">
          {directionPad}
          {faceButtons}
        </Row>
        <Row gap="none" justify="space-between">
          {leftStick}
          {rightStick}
        </Row>
      </Column>
      <StopButton {...steering.stop} />
    </Column>
  );
}

const styles = StyleSheet.create({ stopBetween: { alignSelf: 'center', minWidth: '24%' } });
