import { expect, test, vi } from 'vitest';
import { listActions } from './listActions';

function listOf(ids) {
  let items = [...ids].map((id) => ({ id }));
  const write = vi.fn((next) => (items = next));
  const order = () => items.map(({ id }) => id).join('');
  return { ...listActions(() => items, write), write, order, items: () => items };
}

test('put replaces in place or adds at the end, and update merges', () => {
  const list = listOf('ab');
  list.put({ id: 'a', size: 1 });
  list.put({ id: 'c' });
  list.update('a', { colour: 'red' });
  expect(list.items()).toEqual([{ id: 'a', size: 1, colour: 'red' }, { id: 'b' }, { id: 'c' }]);
});

test('undoing a removal puts the item back in its place, once', () => {
  const list = listOf('abc');
  const undo = list.remove('b');
  expect(list.order()).toBe('ac');
  undo();
  undo();
  expect(list.order()).toBe('abc');
});

test('a reorder skips unknown ids, and keeps unnamed items at the end', () => {
  const list = listOf('abcd');
  list.reorder(['c', 'gone', 'a']);
  expect(list.order()).toBe('cabd');
});

test('a late change to an item that is gone writes nothing', () => {
  const list = listOf('');
  list.update('gone', { size: 1 });
  list.remove('gone')();
  expect(list.write).not.toHaveBeenCalled();
});
