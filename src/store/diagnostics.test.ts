import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { bleDevice } from '../../test/support/appDriver';
import { memoryServices } from '../../test/support/memoryServices';
import { openApp } from './app';
import { MAX_DIAGNOSTIC_ENTRIES } from './diagnostics';

async function openWithTraffic(diagnostics) {
  const phone = memoryServices();
  const app = await openApp(phone.services);
  if (diagnostics) app.settings.setState({ diagnostics });
  void app.link.command('UNLOCK');
  void app.connection.connect(bleDevice(phone.board.spec, { name: 'Front door' }));
  await vi.advanceTimersByTimeAsync(5000);
  return { ...phone, app, entries: () => app.diagnostics.getState().entries };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('nothing is logged at first', async () => {
  const { entries, values } = await openWithTraffic(false);
  expect(entries()).toEqual([]);
  expect(values.has('pinhelm.diagnostics')).toBe(false);
});

test('link events are saved as codes and times, and nothing else', async () => {
  const { app, values } = await openWithTraffic(true);
  app.link.events.emit('warning', 'noise');
  app.link.events.emit('rest', 'inactive');
  app.link.events.emit('rest', 'boardStopped');
  await app.vault.flush();
  expect(JSON.parse(values.get('pinhelm.diagnostics')).data.entries).toEqual(
    [
      { event: 'unsent', cause: 'notConnected' },
      { event: 'status', state: 'connecting' },
      { event: 'status', state: 'connected' },
      { event: 'warning', code: 'noise' },
      { event: 'boardStopped' },
    ].map((entry) => ({ ...entry, at: expect.any(Number) })),
  );
});

test('the log keeps only its newest entries, across a restart', async () => {
  const { app, services } = await openWithTraffic(true);
  for (let count = 0; count < MAX_DIAGNOSTIC_ENTRIES; count += 1) app.link.events.emit('warning', 'noise');
  await app.vault.flush();
  const { entries } = (await openApp(services)).diagnostics.getState();
  expect(entries.map(({ event }) => event)).toEqual(Array(MAX_DIAGNOSTIC_ENTRIES).fill('warning'));
});

test('turning diagnostics off clears the log, even if the app is closed at once', async () => {
  const { app, entries, services } = await openWithTraffic(true);
  app.settings.setState({ diagnostics: false });
  expect(entries()).toEqual([]);
  await vi.advanceTimersByTimeAsync(0);
  expect((await openApp(services)).diagnostics.getState().entries).toEqual([]);
});
