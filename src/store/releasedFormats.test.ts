import { afterEach, expect, it, vi } from 'vitest';
// What a released app stored. Never edit it: a change of format needs a migration and a fixture of its own.
import format1 from '../../test/fixtures/store-format-1.json';
import { memoryServices } from '../../test/support/memoryServices';
import { openApp } from './app';
import { Vault } from './vault';

afterEach(() => vi.restoreAllMocks());

it('opens a full store of format 1 whole, with its token', async () => {
  const stored = Object.fromEntries(
    Object.entries(format1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const { services, secretValues } = memoryServices(stored);
  secretValues.set('pinhelm.tokens', '["shed"]').set('pinhelm.token.shed', 'stored-token');
  const open = vi.spyOn(Vault.prototype, 'open');

  const app = await openApp(services);
  const states = Object.fromEntries(
    open.mock.calls.map(([{ name }], index) => [
      `pinhelm.${name}`,
      open.mock.settledResults[index].value.getInitialState(),
    ]),
  );
  await app.connection.disconnect();

  expect(app.notices.getState().latest).toBeUndefined();
  for (const [key, { data }] of Object.entries(format1)) expect(states[key], key).toMatchObject(data);
  expect(await app.devices.tokens.get('shed')).toBe('stored-token');
});
