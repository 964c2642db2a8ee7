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
  // A list that has only just appeared may not take the first grab.
  await expect(async () => {
    const finger = await fingers.down(handle);
    await finger.moveBy(0, to - (await top(handle)), 12);
    try {
      await expect.poll(() => top(handleBelow), { timeout: 3000 }).toBeLessThan((from + to) / 2);
    } finally {
      await finger.lift();
    }
  }).toPass({ timeout: 20_000 });
}
