import { expect } from './fixtures';

/** Stops an installed clock, so that time passes only through `runFor`. */
export function holdClock(page) {
  // On a busy machine the chosen moment may have passed before the page hears of it.
  return expect(async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 500)).toPass();
}

/** Drags a row by its handle past the row below it. */
export async function dragDown(fingers, handle, handleBelow) {
  const top = async (locator) => (await locator.boundingBox()).y;
  // A list takes no drag until it has measured its rows.
  await expect(async () => {
    const [from, to] = [await top(handle), await top(handleBelow)];
    if (from > to) return;
    const finger = await fingers.down(handle);
    try {
      await finger.moveBy(0, to - from, 12);
      await expect.poll(() => top(handleBelow), { timeout: 3000 }).toBeLessThan(from + 5);
    } finally {
      await finger.lift();
    }
  }).toPass();
}
