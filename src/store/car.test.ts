import { expect, test, vi } from 'vitest';
import { memoryContext } from '../../test/support/memoryContext';
import { resolveBindings } from '../lib/wire/bindings';
import { openCar } from './car';

test('the speed counts as unsent once something else has sent another', async () => {
  const context = await memoryContext();
  const { link, transport } = context;
  const car = await openCar(context);
  const { speed } = resolveBindings('car');
  car.sendSpeed(10, speed);
  car.sendSpeed(20, speed);
  await vi.waitFor(() => expect(transport.written).toEqual(['V:10', 'V:20']));
  await link.command('S1:90');
  expect(car.getState().speedSentAs).toBe(speed);
  await link.command('V:0');
  expect(car.getState().speedSentAs).toBeUndefined();
});
