import { expect, it } from 'vitest';
import { holdPad, settled, wait, waitForState, withFakeTime } from '../../test/support/linkTest';
import { MemoryNetwork } from '../../test/support/memoryNetwork';
import { memoryServices } from '../../test/support/memoryServices';
import { newDeviceBasics } from '@/lib/devices/device';
import { openApp } from './app';

withFakeTime();

async function appWithDevice(changes) {
  const board = new MemoryNetwork({ token: 'key' });
  const app = await settled(openApp({ ...memoryServices().services, network: board }));
  const address = {
    transport: 'wifi',
    protocol: 'http',
    host: 'rover.local',
    port: 80,
    path: '/',
    tls: false,
  };
  const device = {
    ...newDeviceBasics('Rover'),
    ...address,
    hasToken: true,
    plainTokenAllowed: false,
    ...changes,
  };
  await app.devices.save(device, 'key');
  return { ...app, board, device };
}

it('stops and disconnects the device in use when it is deleted', async () => {
  const { connection, devices, link, board, device } = await appWithDevice();
  await settled(connection.connect(device));
  holdPad(link);
  await devices.remove(device.id);
  await wait(1000);
  expect(board.received).toEqual(['F', 'S']);
  expect(connection.getState()).toEqual({ status: { state: 'idle' } });
});

it('does not connect to a device that was deleted while its token was read', async () => {
  const { connection, devices, device } = await appWithDevice();
  const attempt = connection.connect(device);
  devices.remove(device.id);
  expect(await settled(attempt)).toBe(false);
  expect(connection.getState()).toEqual({ status: { state: 'idle' } });
});

it('stays connected through a new name, and reconnects for a new address', async () => {
  const { connection, devices, link, device } = await appWithDevice();
  await settled(connection.connect(device));
  devices.update(device.id, { name: 'Mower' });
  await wait(0);
  expect(connection.getState()).toMatchObject({ device: { name: 'Mower' }, status: { state: 'connected' } });
  devices.update(device.id, { port: 81 });
  await wait(0);
  expect(link.status.state).toBe('connecting');
});

it('keeps trying a lost board, which is owed a stop, while its record is edited', async () => {
  const { connection, devices, link, board, device } = await appWithDevice({ protocol: 'ws' });
  await settled(connection.connect(device));
  holdPad(link);
  await wait(100);
  board.refuseSocket = () => 'Connection refused';
  board.dropLink();
  devices.update(device.id, { name: 'Mower' });
  devices.setDefault(device.id);
  await wait(1000);
  board.refuseSocket = undefined;
  await wait(2000);
  expect(board.received).toEqual(['F', 'S']);
});

it('asks once per device before a token goes out unencrypted', async () => {
  const { connection, devices, link, device } = await appWithDevice({ host: 'home.example' });
  await settled(connection.connect(device));
  expect(link.status.lastError).toBe('tokenNeedsConsent');
  connection.allowPlainToken();
  await waitForState(link, 'connected');
  await settled(connection.disconnect());
  expect(await settled(connection.connect(devices.getState().items[0]))).toBe(true);
});
