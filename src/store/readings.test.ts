import { pairs } from 'd3-array';
import * as fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { MAX_TILES } from '@/lib/readings/tile';
import { memoryServices } from '../../test/support/memoryServices';
import { openApp } from './app';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function open(phone = memoryServices()) {
  const app = await openApp(phone.services);
  const state = app.readings.getState;
  return {
    app,
    phone,
    state,
    send: (line) => app.link.events.emit('sent', line),
    print(...lines) {
      for (const line of lines) app.link.events.emit('received', line, true);
      return vi.advanceTimersByTimeAsync(200);
    },
    keys: () => state().tiles.map(({ key }) => key),
    values: (key) =>
      state()
        .history.get(key)
        ?.map(({ value }) => value),
  };
}

describe('readings', () => {
  test('an entry keeps its identity until its key gets a new value', async () => {
    const { print, state } = await open();
    await print('a=1,b=1');
    const before = state();
    await print('B=2');
    expect(state().latest.get('a')).toBe(before.latest.get('a'));
    expect(state().latest.get('b')).toMatchObject({ value: 2, live: true });
    expect(state().tiles).toBe(before.tiles);
  });

  test('part of a line is no reading', async () => {
    const { app, print, keys } = await open();
    app.link.events.emit('received', 'mp=23.4', false);
    await print('temp=23.4');
    expect(keys()).toEqual(['temp']);
  });

  test('one name in two units makes two series', async () => {
    const { print, values } = await open();
    await print('Temp: 20 °C', 'Temp: 68 °F', 'Temp: 25 °C', 'Temp: 77 °F');
    expect([values('temp'), values('temp °f')]).toEqual([
      [20, 25],
      [68, 77],
    ]);
  });

  test('indented JSON gives the keys that it would on one line', async () => {
    const { print, keys } = await open();
    const report = { inside: { temp: 21 }, outside: { temp: 4 }, log: [{ n: 1 }], hum: 50 };
    await print(...JSON.stringify(report, null, 2).split('\n'), '{', '  "cut": {', 'lux=9');
    expect(keys()).toEqual(['inside.temp', 'outside.temp', 'hum', 'lux']);
  });

  test('a restart restores the latest value alone, and not as live', async () => {
    const first = await open();
    await first.print('p=1 hPa', 'p=2.50 hPa');
    await first.app.vault.flush();
    const { state, print, values } = await open(first.phone);
    expect(state().latest.get('p')).toMatchObject({ value: 2.5, unit: 'hPa', decimals: 2, live: false });
    await print('p=3 hPa');
    expect(values('p')).toEqual([3]);
  });

  test('keys past the limit take no memory, and an undo past it is read back', async () => {
    const { app, phone, print, state } = await open();
    await print(...Array.from({ length: 500 }, (_, index) => `k${index}=1`));
    expect(state().latest.size).toBe(MAX_TILES);
    const undo = app.readings.remove(state().tiles[0].id);
    await print('late=1');
    undo();
    await app.vault.flush();
    expect((await open(phone)).keys()).toHaveLength(MAX_TILES + 1);
  });

  test('whatever a board prints is read back after a restart', async () => {
    const text = (pieces, maxLength) =>
      fc.string({ unit: fc.constantFrom(...pieces), minLength: 1, maxLength, size: 'max' });
    const name = text([...'aZİΣßΩµǅﬃ㎏𝐀温ｶﾞ가_1 .#°/([])', '\u0301', '\u200e', 'temperature'], 24);
    const line = fc.tuple(name, text([...'0019.-e', '°C', '999'], 4)).map((pair) => pair.join('='));
    const readsBack = fc.asyncProperty(fc.array(line, { minLength: 20 }), async (lines) => {
      const { app, phone, print, state } = await open();
      await print(...lines);
      await app.vault.flush();
      const restarted = await open(phone);
      expect(restarted.app.notices.getState().latest).toBeUndefined();
      expect(restarted.state().lastValues).toEqual(state().lastValues);
    });
    await fc.assert(readsBack, { numRuns: 100, seed: 1 });
  });

  test('undo replaces the tile that the key has made since', async () => {
    const { app, print, state } = await open();
    await print('a=1');
    const [tile] = state().tiles;
    const undo = app.readings.remove(tile.id);
    await print('a=2');
    undo();
    expect(state().tiles).toEqual([tile]);
  });

  test('a second passes between any two writes, with the log counted in', async () => {
    const { phone, print } = await open();
    const writes = [];
    phone.services.storage.setItem = async (key) => void writes.push({ key, at: Date.now() });
    for (let count = 0; count < 100; count += 1) await print(`n=${count}`);
    expect(new Set(writes.map(({ key }) => key))).toEqual(new Set(['pinhelm.readings', 'pinhelm.terminal']));
    expect(Math.min(...pairs(writes, (a, b) => b.at - a.at))).toBeGreaterThanOrEqual(1000);
  });

  test('Delete all data leaves nothing, even of lines that were waiting', async () => {
    const { app, phone, print, state } = await open();
    await print('a=1');
    app.link.events.emit('received', 'b=1', true);
    await app.deleteAllData();
    await vi.advanceTimersByTimeAsync(10_000);
    expect([state().tiles.length, state().latest.size, phone.values.size]).toEqual([0, 0, 0]);
  });
});

describe('echoes', () => {
  test.each([
    ['V:128', 'V:128'],
    ['V:128', 'Received: V:128'],
    ['V:128', '> v:128'],
    ['V:128', 'V:128 OK'],
    ['S1:90', 'OK S1:90'],
    ['1', 'You sent: "1"'],
    ['F', 'F'],
  ])('%j answered with %j makes no tile, and no complaint', async (command, answer) => {
    const { send, print, state } = await open();
    send(command);
    await print(answer);
    expect(state()).toMatchObject({ tiles: [], isReceiving: false });
    expect(state().unreadLine).toBeUndefined();
  });

  test.each([
    ['1', 'lamp=1'],
    ['F', 'lamp=71 F'],
    ['lamp', 'lamp=1'],
  ])('%j answered with %j is a reading', async (command, answer) => {
    const { send, print, keys } = await open();
    send(command);
    await print(answer);
    expect(keys()).toEqual(['lamp']);
  });

  test('the same line long after the command is a reading', async () => {
    const { send, print, keys } = await open();
    send('lamp=1');
    await vi.advanceTimersByTimeAsync(3000);
    await print('lamp=1');
    expect(keys()).toEqual(['lamp']);
  });

  test('a board that confirms a state, or refuses it, is believed', async () => {
    const { send, print, values } = await open();
    await print('lamp=0');
    send('lamp=1');
    await print('lamp=1');
    send('lamp=0');
    await print('lamp=1');
    expect(values('lamp')).toEqual([0, 1, 1]);
  });

  test('an echo puts no spike in a sensor that shares its key', async () => {
    const { send, print, values } = await open();
    send('V:200');
    await print('V:200', 'v=3.3');
    send('V:0');
    await print('V:0');
    expect(values('v')).toEqual([3.3]);
  });
});
