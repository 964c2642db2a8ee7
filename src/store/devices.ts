import * as v from 'valibot';
import { deviceSchema, type Device } from '@/lib/devices/device';
import { TokenKeeper } from '@/lib/storage/tokenKeeper';
import type { StoreContext } from './context';
import { listActions } from './listActions';

export async function openDevices({ vault, services, notices }: StoreContext) {
  const tokens = new TokenKeeper(services.secrets);
  // The iOS keychain outlives an uninstall, so a fresh install may find tokens of devices long gone.
  await vault
    .isEmpty()
    .then((isFreshInstall) => (isFreshInstall ? tokens.removeAll() : undefined))
    .catch(() => undefined);

  const store = await vault.open({
    name: 'devices',
    version: 1,
    schema: v.object({ items: v.array(deviceSchema) }),
    defaults: { items: [] },
  });
  const read = () => store.getState().items;
  const list = listActions<Device>(read, (items) => store.setState({ items }));

  async function succeeds(tokenChange: Promise<void>): Promise<boolean> {
    try {
      await tokenChange;
      return true;
    } catch {
      notices.show({ tone: 'danger', key: 'storage.writeFailed' });
      return false;
    }
  }

  return Object.assign(store, {
    tokens,
    update: list.update,
    /** Resolves with false, and saves nothing, if the token cannot be stored. */
    async save(device: Device, token?: string): Promise<boolean> {
      const { id, transport } = device;
      if (transport === 'wifi' && !(await succeeds(token ? tokens.set(id, token) : tokens.remove(id))))
        return false;
      // The caller's copy may be older than the user's choice of a default.
      const isDefault = read().find((saved) => saved.id === id)?.isDefault ?? read().length === 0;
      list.put({ ...device, isDefault });
      return true;
    },
    async remove(id: string): Promise<void> {
      list.remove(id);
      await succeeds(tokens.remove(id));
    },
    setDefault(id: string): void {
      store.setState({ items: read().map((device) => ({ ...device, isDefault: device.id === id })) });
    },
  });
}

export type DeviceStore = Awaited<ReturnType<typeof openDevices>>;
