import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { resolveBindings } from '@/lib/wire/bindings';
import { memoryContext } from '../../test/support/memoryContext';
import { openLights, shownLight } from './lights';

const WRITE_MS = 300;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function openSlowLights() {
  const context = await memoryContext({ writeMs: WRITE_MS });
  const lights = await openLights(context);
  return { ...context, lights, controls: lights.controlsFor(resolveBindings('lights')) };
}

test('a tapped colour that is written late does not replace one that was dragged after it', async () => {
  const { lights, controls, transport } = await openSlowLights();
  void controls.setColour('#FF0000');
  controls.slideColour('#0000FF');
  controls.settleColour('#0000FF');
  await vi.advanceTimersByTimeAsync(2 * WRITE_MS);
  expect(transport.written).toEqual(['C:255,0,0', 'C:0,0,255']);
  expect(lights.getState().light.colour).toBe('#0000FF');
});

test('after several changes fail, the last that was written is shown', async () => {
  const { lights, controls, transport } = await openSlowLights();
  for (const effect of ['blink', 'fade', 'chase']) controls.setEffect(effect);
  await vi.advanceTimersByTimeAsync(WRITE_MS);
  expect(shownLight(lights.getState()).effect).toBe('chase');
  transport.dropLink();
  await vi.advanceTimersByTimeAsync(0);
  expect(shownLight(lights.getState()).effect).toBe('blink');
});
