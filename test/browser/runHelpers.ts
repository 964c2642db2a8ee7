import { expect } from './fixtures';

/** Stops an installed clock, so that time passes only through `runFor`. */
export function holdClock(page) {
  // On a busy machine the chosen moment may have passed before the page hears of it.
  return expect(async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 500)).toPass();
}

/** Drags a row by its handle past the row below it. */
export async function dragDown(fingers, handle, handleBelow) {
  const top = async (locator) => (await locator.boundingBox()).y;
  await handle.click({ trial: true });
  const [from, to] = [await top(handle), await top(handleBelow)];
  const finger = await fingers.down(handle);
  await finger.moveBy(0, to - from, 12);
  // The drag begins a frame after the touch, which on a busy machine costs it some of the way.
  await expect.poll(() => finger.moveBy(0, 4, 1).then(() => top(handleBelow))).toBeLessThan(to - 5);
  await finger.lift();
}
