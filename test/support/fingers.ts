/** Real touches through the browser's input pipeline, several at once. */
export async function createFingers(page) {
  const session = await page.context().newCDPSession(page);
  const touching = new Map();
  let lastId = 0;
  const dispatch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });

  async function downAt({ x, y }) {
    const point = { id: ++lastId, x, y };
    touching.set(point.id, point);
    await dispatch('touchStart', [...touching.values()]);
    return {
      async moveBy(dx, dy, steps = 6) {
        for (let step = 0; step < steps; step += 1) {
          point.x += dx / steps;
          point.y += dy / steps;
          await dispatch('touchMove', [...touching.values()]);
        }
      },
      async lift() {
        touching.delete(point.id);
        await dispatch('touchEnd', [point]);
      },
    };
  }

  return {
    downAt,
    /** Touches an element. `x` and `y` are shares of its size. */
    down: async (locator, share) => downAt(await pointIn(locator, share)),
    /** The system takes every touch away, as for a call. */
    async cancel() {
      touching.clear();
      await dispatch('touchCancel', []);
    },
  };
}

export async function pointIn(locator, { x = 0.5, y = 0.5 } = {}) {
  await locator.scrollIntoViewIfNeeded();
  await locator.page().getByTestId('double-tap-shield').waitFor({ state: 'detached' });
  const box = await locator.boundingBox();
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}
