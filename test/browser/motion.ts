import { expect } from './fixtures';

export const expectLast = (board, line) => expect.poll(() => board.received.at(-1)).toEqual(line);

export const slider = (page, name) => page.getByRole('slider', { name, exact: true });

export async function typeValue(app, name, value) {
  await app.field(`${name}, exact value`).fill(String(value));
  await app.field(`${name}, exact value`).press('Enter');
}

/** Stored data in which parts of a control have a user's own bindings. */
export function ownBindings(controlId, parts) {
  const overrides = Object.entries(parts).map(([button, binding]) => ({ controlId, button, ...binding }));
  return { controlMaps: { overrides } };
}

export const SCREEN_SIZES = [
  { width: 360, height: 640 },
  { width: 640, height: 360 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
];

/** Each target is on the screen, at least `minSide` across, and clear of the others. */
export async function expectInReach(page, targets, minSide) {
  const screen = page.viewportSize();
  const boxes = await Promise.all(targets.map((target) => target.boundingBox()));
  for (const box of boxes) {
    expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(minSide);
    expect(
      Math.min(box.x, box.y, screen.width - box.x - box.width, screen.height - box.y - box.height),
    ).toBeGreaterThanOrEqual(0);
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const under = boxes.filter(
      (other) => x > other.x && x < other.x + other.width && y > other.y && y < other.y + other.height,
    );
    expect(under).toEqual([box]);
  }
}
