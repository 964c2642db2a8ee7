import { expect, test } from 'vitest';
import { newServo } from '@/lib/controls/servo';
import { resolveBindings } from '@/lib/wire/bindings';
import { wait, withFakeTime } from '../../test/support/linkTest';
import { memoryContext } from '../../test/support/memoryContext';
import { sequence } from '../../test/support/runData';
import { openMotor } from './motor';
import { openSequences } from './sequences';

withFakeTime();

const bindings = resolveBindings('motor');

async function turningMotor() {
  const context = await memoryContext({ writeMs: 20 });
  const motor = await openMotor(context);
  motor.setDirection('forward', bindings);
  motor.setSpeed(200, bindings);
  const sent = () => wait(500).then(() => context.transport.written.splice(0));
  await sent();
  return { ...context, motor, sent, sequences: await openSequences(context) };
}

test('a motor that a run has stopped shows so, and Reverse does not start it', async () => {
  const { motor, sequences, runs, sent } = await turningMotor();
  sequences.run(sequence('Stir', ['V:90'], 60_000));
  runs.runner.stop();
  expect(await sent()).toEqual(['V:90', 'V:0']);
  expect(motor.getState().speed).toBeUndefined();
  motor.setDirection('reverse', bindings);
  expect(await sent()).toEqual(['D:0']);
});

test('a motor that a run has slowed and reversed turns back by way of standstill, at that speed', async () => {
  const { motor, sequences, sent } = await turningMotor();
  sequences.run(sequence('Back', ['V:50', 'D:0', 'TV:3'], 0));
  await sent();
  expect(motor.getState()).toMatchObject({ speed: 50, direction: undefined });
  motor.setDirection('forward', bindings);
  expect(await sent()).toEqual(['V:0', 'D:1', 'V:50']);
  expect(motor.getState()).toMatchObject({ speed: 50, direction: 'forward' });
});

test('a stop that arrives before the motor’s own speed leaves it turning, and held', async () => {
  const { motor, link, sent } = await turningMotor();
  void link.command('V:0');
  motor.setSpeed(120, bindings);
  motor.settleSpeed();
  expect(await sent()).toEqual(['V:0', 'V:120']);
  expect(motor.getState().speed).toBe(120);
  link.setActive(false);
  expect(await sent()).toEqual(['V:0']);
});

test('undo brings a servo’s limits back, even after its number was added again', async () => {
  const motor = await openMotor(await memoryContext());
  const claw = { ...newServo('servo2'), name: 'Claw', limits: { min: 60, max: 120 } };
  motor.servos.put(claw);
  const undo = motor.servos.remove('servo2');
  motor.servos.put(newServo('servo2'));
  undo();
  expect(motor.getState().servos).toEqual([newServo('servo1'), claw]);
});
