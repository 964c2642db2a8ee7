import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { TokenKeeper } from '@/lib/storage/tokenKeeper';
import { bleDevice, wifiDevice } from '../../test/support/appDriver';
import { memoryServices } from '../../test/support/memoryServices';
import { sequence } from '../../test/support/runData';
import { openApp } from './app';

const TOKEN = 'open-sesame';
const garage = wifiDevice({ host: '127.0.0.1', port: 80 }, { hasToken: true, isDefault: false });
const text = (data) => JSON.stringify({ version: 1, data });

/** Connected to the BLE board, with a Wi-Fi device and its token saved beside it. */
async function openUsedApp() {
  const phone = memoryServices();
  phone.values.set('pinhelm.devices', text({ items: [bleDevice(phone.board.spec)] }));
  const app = await openApp(phone.services);
  app.settings.setState({ theme: 'dark', diagnostics: true });
  await app.devices.save(garage, TOKEN);
  await vi.advanceTimersByTimeAsync(5000);
  expect(app.link.status.state).toBe('connected');
  return { ...phone, app };
}

async function deleteAllData(app) {
  await Promise.all([app.deleteAllData(), vi.advanceTimersByTimeAsync(10_000)]);
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('the app opens with defaults and a notice when no read works', async () => {
  const { services, secretValues } = memoryServices({ 'pinhelm.settings': text({ theme: 'dark' }) });
  await new TokenKeeper(services.secrets).set('garage', TOKEN);
  for (const method of ['getItem', 'getAllKeys'])
    vi.spyOn(services.storage, method).mockRejectedValue(new Error('disk'));
  const app = await openApp(services);
  expect(app.settings.getState().theme).toBe('system');
  expect(app.notices.getState().latest).toEqual({ tone: 'danger', key: 'storage.readFailed' });
  expect([...secretValues.values()]).toContain(TOKEN);
});

test('one damaged topic costs no other', async () => {
  const { services } = memoryServices({
    'pinhelm.settings': text({ theme: 'dark' }),
    'pinhelm.devices': '{',
  });
  const app = await openApp(services);
  expect(app.settings.getState().theme).toBe('dark');
  expect(app.notices.getState().latest.key).toBe('storage.damaged');
});

test('leaving the foreground saves the lines that were still gathering', async () => {
  const { app, values, setActive } = await openUsedApp();
  app.link.events.emit('sent', 'LAST');
  setActive(false);
  await vi.advanceTimersByTimeAsync(0);
  expect(values.get('pinhelm.terminal')).toContain('LAST');
});

describe('the default device', () => {
  const defaultsOf = ({ devices }) =>
    devices
      .getState()
      .items.filter(({ isDefault }) => isDefault)
      .map(({ id }) => id);

  test('is not changed by saving an older copy of a device', async () => {
    const { app, board } = await openUsedApp();
    app.devices.setDefault(garage.id);
    await app.devices.save(bleDevice(board.spec, { isDefault: true }));
    await app.devices.save(garage, TOKEN);
    expect(defaultsOf(app)).toEqual([garage.id]);
  });

  test('has no heir, so no board connects at launch that the user did not choose', async () => {
    const { app, services, board } = await openUsedApp();
    await app.devices.remove(bleDevice(board.spec).id);
    await vi.advanceTimersByTimeAsync(1000);
    const restarted = await openApp(services);
    await vi.advanceTimersByTimeAsync(1000);
    expect(defaultsOf(restarted)).toEqual([]);
    expect([app.link.status.state, restarted.link.status.state]).toEqual(['idle', 'idle']);
  });
});

describe('tokens', () => {
  test('outlive a restart, outside the plain store, and go with their device', async () => {
    const { services, values, secretValues } = await openUsedApp();
    const restarted = await openApp(services);
    expect(await restarted.devices.tokens.get(garage.id)).toBe(TOKEN);
    expect([...values].join()).not.toContain(TOKEN);
    await restarted.devices.remove(garage.id);
    expect(secretValues.size).toBe(0);
  });

  test('left by an earlier install are purged, also those that were saved at the same moment', async () => {
    const { services, secretValues } = memoryServices();
    const earlier = new TokenKeeper(services.secrets);
    await Promise.all(['a', 'b', 'c'].map((id) => earlier.set(id, TOKEN)));
    await openApp(services);
    expect(secretValues.size).toBe(0);
  });
});

describe('deleting all data', () => {
  test('lets go, disconnects, and leaves no key or token, whatever was waiting to be saved', async () => {
    const { app, values, secretValues, board, setActive } = await openUsedApp();
    app.link.hold('car.drive', 'S');
    void app.link.press('car.drive', 'F');
    app.settings.setState({ haptics: false });
    await deleteAllData(app);
    setActive(false);
    await vi.advanceTimersByTimeAsync(10_000);
    expect(board.sketch.received).toEqual(['F', 'S']);
    expect(app.link.status.state).toBe('idle');
    expect([...values, ...secretValues]).toEqual([]);
    expect(app.devices.getState().items).toEqual([]);
    expect(app.terminal.getState().lines).toEqual([]);
    expect(app.diagnostics.getState().entries).toEqual([]);
    expect(app.settings.getState()).toMatchObject({ theme: 'system', haptics: true, diagnostics: false });
  });

  test('forgets the last run, and the stop that a lost board was owed', async () => {
    const { app, board } = await openUsedApp();
    app.sequences.run(sequence('Open', ['OPEN'], 60_000, { stopCommand: 'LOCK' }));
    await vi.advanceTimersByTimeAsync(100);
    board.powerOff();
    await vi.advanceTimersByTimeAsync(100);
    await deleteAllData(app);
    expect(app.runs.getState().run).toBeUndefined();
    board.powerOn();
    void app.connection.connect(bleDevice(board.spec));
    await vi.advanceTimersByTimeAsync(5000);
    app.runs.runner.halt();
    await vi.advanceTimersByTimeAsync(100);
    expect(app.link.status.state).toBe('connected');
    expect(board.received).toEqual(['OPEN']);
  });

  test('fails if a token stays, and finishes at the next try', async () => {
    const { app, services, secretValues } = await openUsedApp();
    vi.spyOn(services.secrets, 'remove').mockRejectedValueOnce(new Error('keychain'));
    await expect(deleteAllData(app)).rejects.toThrow('keychain');
    await deleteAllData(app);
    expect(secretValues.size).toBe(0);
  });
});
