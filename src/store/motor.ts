import * as v from 'valibot';
import { MotorDrive, type MotorDirection } from '@/lib/controls/motorDrive';
import { newServo, servoSchema, withinLimits, type Servo, type ServoId } from '@/lib/controls/servo';
import { resolveBindings, type Bindings } from '@/lib/wire/bindings';
import type { StoreContext } from './context';
import { listActions } from './listActions';

interface LiveMotor extends Pick<MotorDrive, 'speed' | 'direction'> {
  /** What this connection's board has been told. */
  sentAngles: Partial<Record<ServoId, number>>;
}

const servosSchema = v.pipe(
  v.array(servoSchema),
  v.checkItems((servo, index, all) => all.findIndex(({ id }) => id === servo.id) === index),
  v.nonEmpty(),
);

export async function openMotor({ vault, link, notices, bindings: bindingStore }: StoreContext) {
  const live: LiveMotor = { sentAngles: {} };
  const store = await vault.open(
    {
      name: 'motor',
      version: 1,
      schema: v.object({ servos: servosSchema }),
      defaults: { servos: [newServo('servo1')] },
    },
    live,
  );
  const drive = new MotorDrive(link);
  const showDrive = () => store.setState({ speed: drive.speed, direction: drive.direction });
  const servos = listActions<Servo>(
    () => store.getState().servos,
    (items) => store.setState({ servos: items.map(withinLimits).sort((a, b) => (a.id < b.id ? -1 : 1)) }),
  );

  link.events.on('sent', (line, control) => {
    const { speed, direction } = drive;
    if (speed === undefined && direction === undefined) return;
    drive.noteSent(line, control, resolveBindings('motor', bindingStore.getState().overrides));
    if (drive.speed !== speed || drive.direction !== direction) showDrive();
  });
  link.events.on('rest', (reason) => {
    if (reason === 'inactive' && drive.speed !== undefined)
      notices.show({ tone: 'info', key: 'motor.stoppedForSafety' });
    if (reason === 'disconnected') {
      drive.direction = undefined;
      store.setState({ sentAngles: {} });
    }
    drive.markStopped();
    showDrive();
  });

  return Object.assign(store, {
    servos: {
      ...servos,
      /** Undo takes the place of a servo that has been given the same number since, to bring the limits back. */
      remove(id: ServoId): () => void {
        const removed = store.getState().servos.find((servo) => servo.id === id);
        servos.remove(id);
        return () => removed && servos.put(removed);
      },
    },
    /** Called for each frame of a drag, so the store hears only of starting and stopping until `settleSpeed`. */
    setSpeed(speed: number, bindings: Bindings<'motor'>): void {
      drive.setSpeed(speed, bindings);
      if (drive.speed === undefined || store.getState().speed === undefined) showDrive();
    },
    settleSpeed: showDrive,
    setDirection(direction: MotorDirection, bindings: Bindings<'motor'>): void {
      void drive.setDirection(direction, bindings).then(showDrive);
      showDrive();
    },
    stop(bindings: Bindings<'motor'>): void {
      drive.stop(bindings);
      showDrive();
    },
    settleServo(id: ServoId, angle: number): void {
      servos.update(id, { angle });
      // A drag also settles when the link drops under it.
      if (link.status.state !== 'connected') return;
      store.setState(({ sentAngles }) => ({ sentAngles: { ...sentAngles, [id]: angle } }));
    },
  });
}
