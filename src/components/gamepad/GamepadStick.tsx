import { useState } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Stick } from '@/components/controls/Stick';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useBindings } from '@/hooks/useBindings';
import { useT } from '@/hooks/useLocale';
import { createBatch } from '@/lib/batch';
import { AT_CENTRE, shapePush, StickSender } from '@/lib/controls/stick';
import { STICK_RANGE } from '@/lib/wire/bindings';
import type { StickName } from '@/store/gamepad';

const READOUT_INTERVAL_MS = 80;

/** The stick's line, or nothing while it is let go. */
type Position = string | undefined;

export function GamepadStick({ name, size, testID }: { name: StickName; size: number; testID: string }) {
  const t = useT();
  const { link, gamepad } = useApp();
  const isConnected = useIsConnected();
  const binding = useBindings('gamepad')[name];
  const centreLine = binding.line(AT_CENTRE);
  const [sender] = useState(() => new StickSender(link, `gamepad.${name}`));
  const [position] = useState(() => createStore<Position>(() => undefined));
  const [readout] = useState(() =>
    createBatch<Position>(READOUT_INTERVAL_MS, (lines) => position.setState(lines.at(-1), true)),
  );

  function move(x: number, y: number) {
    const push = shapePush({ x, y }, gamepad.getState()[name]);
    const line = binding.line({ x: push.x * STICK_RANGE.max, y: push.y * STICK_RANGE.max });
    sender.move(line, centreLine);
    readout.add(line);
  }

  function release() {
    sender.release();
    readout.add(undefined);
  }

  return (
    <Column style={{ width: size }}>
      <Stick
        label={t(`commands.parts.${name}`)}
        testID={testID}
        size={size}
        disabled={!isConnected}
        onMove={move}
        onRelease={release}
      />
      <Readout position={position} centreLine={centreLine} />
    </Column>
  );
}

/** All that renders while the stick moves. */
function Readout({ position, centreLine }: { position: StoreApi<Position>; centreLine: string }) {
  const line = useStore(position);
  return (
    <Text
      aria-hidden
      variant="monoSmall"
      color={line ? 'primaryText' : 'secondaryText'}
      centered
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
    >
      {line ?? centreLine}
    </Text>
  );
}
