import * as v from 'valibot';
import { speedIn } from '@/lib/controls/speed';
import type { Binding, BoundPart } from '@/lib/wire/bindings';
import type { StoreContext } from './context';

/** The speed is kept as a share of its range, so that it outlives a change of that range. */
export const SHARE_RANGE = { min: 0, max: 1 };

const schema = v.object({
  speedShare: v.pipe(v.number(), v.minValue(SHARE_RANGE.min), v.maxValue(SHARE_RANGE.max)),
});

interface LiveCar {
  /** The binding by which the board was told the speed shown. Absent while it has some other speed. */
  speedSentAs?: Binding;
}

export async function openCar({ vault, link }: StoreContext) {
  const live: LiveCar = {};
  const store = await vault.open(
    { name: 'car', version: 1, schema, defaults: { speedShare: 200 / 255 } },
    live,
  );
  let asked: { line: string; binding: BoundPart; hasArrived: boolean } | undefined;

  function forgetSpeed(): void {
    asked = undefined;
    store.setState({ speedSentAs: undefined });
  }

  link.events.on('rest', (reason) => reason === 'disconnected' && forgetSpeed());
  link.events.on('unsent', (line) => line === asked?.line && forgetSpeed());
  link.events.on('sent', (line) => {
    if (line === asked?.line) asked.hasArrived = true;
    // Another screen has set the speed.
    else if (asked?.hasArrived && speedIn(line, asked.binding) !== undefined) forgetSpeed();
  });

  return Object.assign(store, {
    sendSpeed(speed: number, binding: BoundPart): void {
      asked = { line: binding.exactLine(speed), binding, hasArrived: false };
      link.value('car.speed', asked.line);
      if (store.getState().speedSentAs !== binding) store.setState({ speedSentAs: binding });
    },
  });
}
