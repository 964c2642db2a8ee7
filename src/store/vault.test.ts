import * as v from 'valibot';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { memoryServices } from '../../test/support/memoryServices';
import { Vault } from './vault';

const KEY = 'pinhelm.notes';
const text = (items, version = 1) => JSON.stringify({ version, data: { items } });
const settle = () => vi.advanceTimersByTimeAsync(0);
const failure = new Error('disk');

function setUp(stored, changes = {}) {
  const { services, values } = memoryServices(stored === undefined ? {} : { [KEY]: stored });
  const problems = [];
  const vault = new Vault(services.storage, (problem) => problems.push(problem));
  const schema = v.object({ items: v.array(v.string()) });
  return {
    vault,
    values,
    problems,
    storage: services.storage,
    open: () =>
      vault.open({ name: 'notes', version: 1, schema, defaults: { items: [] }, ...changes }, { cursor: 0 }),
    setAside: () => [...values].filter(([key]) => key.includes('.aside.')).map(([, value]) => value),
  };
}

/** Makes one of the storage's calls take this long. */
function slowDown(storage, method, ms) {
  const real = storage[method];
  return vi.spyOn(storage, method).mockImplementation(async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, ms));
    return real(...args);
  });
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('saving', () => {
  test('opening and live fields write nothing, and a change outlives a restart', async () => {
    const { open, values } = setUp();
    const store = await open();
    store.setState({ cursor: 3 });
    await settle();
    expect(values.size).toBe(0);
    store.setState({ items: ['a'] });
    await settle();
    expect((await open()).getState()).toEqual({ items: ['a'], cursor: 0 });
  });

  test('changes made during a slow write go in one more, and the last wins', async () => {
    const { open, values, storage } = setUp();
    const store = await open();
    const setItem = slowDown(storage, 'setItem', 100);
    for (const item of 'abcd') {
      store.setState({ items: [item] });
      await vi.advanceTimersByTimeAsync(10);
    }
    await vi.runAllTimersAsync();
    expect(setItem).toHaveBeenCalledTimes(2);
    expect(values.get(KEY)).toBe(text(['d']));
  });

  test('a failed write is reported, keeps the change, and is tried again at the next flush', async () => {
    const { open, values, storage, vault, problems } = setUp(text(['old']));
    const store = await open();
    vi.spyOn(storage, 'setItem').mockRejectedValueOnce(failure);
    store.setState({ items: ['new'] });
    await settle();
    expect(problems).toEqual(['writeFailed']);
    expect(values.get(KEY)).toBe(text(['old']));
    await vault.flush();
    expect(values.get(KEY)).toBe(text(['new']));
  });

  test('a log is saved in batches, and complains once of a full disk', async () => {
    const { open, storage, problems } = setUp(undefined, { saveDelayMs: 1000 });
    const store = await open();
    const setItem = vi.spyOn(storage, 'setItem').mockRejectedValue(failure);
    for (let line = 0; line < 50; line += 1) {
      store.setState({ items: [`line ${line}`] });
      await vi.advanceTimersByTimeAsync(100);
    }
    expect(setItem).toHaveBeenCalledTimes(5);
    expect(problems).toEqual(['writeFailed']);
  });

  test('batched topics that fall due together write a second apart, and hold up no other', async () => {
    const { vault, open, values } = setUp();
    const log = {
      version: 1,
      schema: v.object({ count: v.number() }),
      defaults: { count: 0 },
      saveDelayMs: 100,
    };
    for (const name of 'abc') (await vault.open({ ...log, name })).setState({ count: 1 });
    await vi.advanceTimersByTimeAsync(1099);
    (await open()).setState({ items: ['mine'] });
    await settle();
    expect([...values.keys()]).toEqual(['pinhelm.a', KEY]);
    await vi.advanceTimersByTimeAsync(1);
    expect([...values.keys()]).toEqual(['pinhelm.a', KEY, 'pinhelm.b']);
    await vault.flush();
    expect(values.has('pinhelm.c')).toBe(true);
  });
});

describe('a value that cannot be used', () => {
  test.each([
    ['readFailed', text(['mine'])],
    ['newerVersion', text(['mine'], 2)],
  ])('%s: it stays in place until a change, and is then set aside', async (problem, stored) => {
    const { open, values, storage, vault, problems, setAside } = setUp(stored);
    if (problem === 'readFailed') vi.spyOn(storage, 'getItem').mockRejectedValueOnce(failure);
    const store = await open();
    await vault.flush();
    expect(store.getState().items).toEqual([]);
    expect([...values]).toEqual([[KEY, stored]]);
    store.setState({ items: ['new'] });
    await settle();
    expect(setAside()).toEqual([stored]);
    expect(values.get(KEY)).toBe(text(['new']));
    expect(problems).toEqual([problem]);
  });

  test('one that stays unreadable is never overwritten', async () => {
    const { open, values, storage, problems } = setUp(text(['mine']));
    vi.spyOn(storage, 'getItem').mockRejectedValue(failure);
    (await open()).setState({ items: ['new'] });
    await settle();
    expect([...values]).toEqual([[KEY, text(['mine'])]]);
    expect(problems).toEqual(['readFailed', 'writeFailed']);
  });

  test.each([
    ['{"version":1,"da', []],
    [text(['a', 7, 'b']), ['a', 'b']],
  ])('damaged %s is set aside, and reported at one start only', async (stored, kept) => {
    const { open, problems, setAside } = setUp(stored);
    expect((await open()).getState().items).toEqual(kept);
    await settle();
    expect((await open()).getState().items).toEqual(kept);
    expect(setAside()).toEqual([stored]);
    expect(problems).toEqual(['damaged']);
  });

  test('a damaged one stays in place if it cannot be set aside', async () => {
    const { open, values, storage } = setUp('broken');
    vi.spyOn(storage, 'setItem').mockRejectedValueOnce(failure);
    await open();
    await settle();
    expect([...values]).toEqual([[KEY, 'broken']]);
  });
});

describe('a wipe', () => {
  test('removes what was set aside, resets live fields, and leaves foreign keys', async () => {
    const { open, values, vault } = setUp(text(['a', 7]));
    values.set('other.key', 'kept');
    const store = await open();
    store.setState({ cursor: 3 });
    await settle();
    await vault.wipe();
    expect([...values.keys()]).toEqual(['other.key']);
    expect(store.getState()).toEqual({ items: [], cursor: 0 });
  });

  test.each([undefined, 50, 5000])('lets no save land after it (save delay %s)', async (saveDelayMs) => {
    const { open, values, vault, storage } = setUp(text(['old']), { saveDelayMs });
    const store = await open();
    slowDown(storage, 'setItem', 300);
    slowDown(storage, 'multiRemove', 100);
    store.setState({ items: ['in flight'] });
    await vi.advanceTimersByTimeAsync(60);
    store.setState({ items: ['pending'] });
    let isWiped = false;
    void vault.wipe().then(() => (isWiped = true));
    while (!isWiped) {
      store.setState({ items: ['meanwhile'] });
      void vault.flush();
      await vi.advanceTimersByTimeAsync(30);
    }
    await vi.runAllTimersAsync();
    await vault.flush();
    expect(values.size).toBe(0);
    expect(store.getState().items).toEqual([]);
  });

  test('twice at once leaves nothing, and saving goes on afterwards', async () => {
    const { open, values, vault } = setUp(text(['old']));
    const store = await open();
    await Promise.all([vault.wipe(), vault.wipe()]);
    await vault.flush();
    expect(values.size).toBe(0);
    store.setState({ items: ['new'] });
    await settle();
    expect([...values]).toEqual([[KEY, text(['new'])]]);
  });

  test('that fails says so, and loses no change', async () => {
    const { open, values, vault, storage } = setUp(text(['old']), { saveDelayMs: 1000 });
    const store = await open();
    store.setState({ items: ['new'] });
    vi.spyOn(storage, 'multiRemove').mockRejectedValueOnce(failure);
    await expect(vault.wipe()).rejects.toBe(failure);
    await vi.runAllTimersAsync();
    expect(store.getState().items).toEqual(['new']);
    expect(values.get(KEY)).toBe(text(['new']));
  });
});
