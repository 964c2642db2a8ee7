import { expect, test, vi } from 'vitest';
import { connectedLink } from '../../test/support/memoryLink';
import { memoryServices } from '../../test/support/memoryServices';
import { resolveBindings } from '../lib/wire/bindings';
import { openCar } from './car';
import { Vault } from './vault';

test('the speed counts as unsent once something else has sent another', async () => {
  const { link, transport } = await connectedLink();
  const car = await openCar({ link, vault: new Vault(memoryServices().services.storage, vi.fn()) });
  const { speed } = resolveBindings('car');
  car.sendSpeed(10, speed);
  car.sendSpeed(20, speed);
  await vi.waitFor(() => expect(transport.written).toEqual(['V:10', 'V:20']));
  await link.command('S1:90');
  expect(car.getState().speedSentAs).toBe(speed);
  await link.command('V:0');
  expect(car.getState().speedSentAs).toBeUndefined();
});
