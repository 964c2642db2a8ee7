import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { connectedLink } from '../../../test/support/memoryLink';
import { resolveBindings } from '../wire/bindings';
import { MotorDrive } from './motorDrive';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const bindings = resolveBindings('motor');

async function slowMotor() {
  const { link, transport } = await connectedLink({ writeMs: 100 });
  const sent = async () => {
    await vi.advanceTimersByTimeAsync(2000);
    return transport.written;
  };
  return { link, drive: new MotorDrive(link), sent };
}

test('no waiting speed slips into a reversal, and a stop comes after it', async () => {
  const { drive, sent } = await slowMotor();
  drive.setSpeed(100, bindings);
  drive.setSpeed(200, bindings);
  void drive.setDirection('reverse', bindings);
  drive.stop(bindings);
  expect(await sent()).toEqual(['V:100', 'V:0', 'D:0', 'V:200', 'V:0']);
});

test('the direction that it already has does not interrupt it', async () => {
  const { drive, sent } = await slowMotor();
  void drive.setDirection('forward', bindings);
  drive.setSpeed(100, bindings);
  await sent();
  void drive.setDirection('forward', bindings);
  expect(await sent()).toEqual(['D:1', 'V:100', 'D:1']);
});

test('a motor that was reversed is still stopped before a disconnect', async () => {
  const { link, drive, sent } = await slowMotor();
  drive.setSpeed(100, bindings);
  void drive.setDirection('reverse', bindings);
  await sent();
  void link.disconnect();
  expect(await sent()).toEqual(['V:100', 'V:0', 'D:0', 'V:100', 'V:0']);
});

test.each([
  [{ min: -255, max: 255 }, 'M0'],
  [{ min: 1000, max: 2000 }, 'M1000'],
])('over %j it stops with %s', async (range, line) => {
  const { drive, sent } = await slowMotor();
  drive.stop(resolveBindings('motor', [{ controlId: 'motor', button: 'speed', command: 'M{v}', range }]));
  expect(await sent()).toEqual([line]);
});
