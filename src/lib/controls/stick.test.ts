import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { connectedLink } from '../../../test/support/memoryLink';
import { shapePush, StickSender, withinDish } from './stick';

const near = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

test.each([
  ['inside the circle', { x: 0.14, y: 0.14 }, {}, near(0, 0)],
  ['outside the circle, though inside on each axis', { x: 0.18, y: 0.18 }, {}, near(0.048, 0.048)],
  ['halfway through the live travel', { x: 0, y: 0.6 }, {}, near(0, 0.5)],
  ['at the rim', { x: -1, y: 0 }, {}, near(-1, 0)],
  ['with x inverted', { x: 0.6, y: 0.8 }, { invertX: true }, near(-0.6, 0.8)],
  ['with y inverted', { x: 0.6, y: 0.8 }, { invertY: true }, near(0.6, -0.8)],
])('a push %s', (_, push, feel, shaped) => {
  expect(shapePush(push, { deadZone: 0.2, ...feel })).toEqual(shaped);
});

test('any push keeps its direction and stays within the dish', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(between(-9, 9), between(-9, 9), between(0, 0.5), (x, y, deadZone) => {
      const shaped = shapePush(withinDish(x, y), { deadZone });
      expect(Math.hypot(shaped.x, shaped.y)).toBeLessThan(1.000001);
      expect(shaped.x * y).toBeCloseTo(shaped.y * x);
    }),
  );
});

test('a stick sends only changes, and its centre only after a push', async () => {
  const { link, transport } = await connectedLink();
  const sender = new StickSender(link, 'stick');
  sender.move('0', '0');
  sender.release();
  for (const line of ['7', '7']) {
    sender.move(line, '0');
    sender.move(line, '0');
    await vi.waitFor(() => expect(transport.written.at(-1)).toBe(line));
    sender.release();
    await vi.waitFor(() => expect(transport.written.at(-1)).toBe('0'));
  }
  expect(transport.written).toEqual(['7', '0', '7', '0']);
});
