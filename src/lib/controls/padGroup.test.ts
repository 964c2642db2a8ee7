import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { connectedLink } from '../../../test/support/memoryLink';
import { PadGroup } from './padGroup';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** `+F` presses a pad, `-F` lifts it, `!` lets go of all, and a number waits. */
async function play(script, action = {}, traits = {}) {
  const { link, transport } = await connectedLink(traits);
  const pads = new PadGroup(link, 'drive');
  for (const step of `${script} 3000`.split(' ')) {
    if (step[0] === '+') pads.press(step[1], { command: step[1], release: 'S', ...action });
    else if (step[0] === '-') pads.lift(step[1]);
    else if (step === '!') pads.letGo();
    else await vi.advanceTimersByTimeAsync(Number(step));
  }
  return transport.written.join('');
}

test.each([
  ['+F -F', 'FS'],
  ['+F +L -L -F', 'FLFS'],
  ['+F +L -F -L', 'FLS'],
  ['+F +L +R -L -R -F', 'FLRFS'],
  ['+F +L ! -L -F', 'FLS'],
  ['-F !', ''],
])('%s sends %j', async (script, sent) => {
  expect(await play(script)).toBe(sent);
});

test('a pad without a release sends nothing on lifting', async () => {
  expect(await play('+a -a', { release: '' })).toBe('a');
});

test('only the newest pad repeats, and nothing follows the release', async () => {
  expect(await play('+F 250 +L 150 -F -L', { repeatMs: 100 })).toBe('FFFLLS');
});

test('repeats do not pile up on a slow link', async () => {
  expect(await play('+F 1000 -F', { repeatMs: 50 }, { writeMs: 400 })).toBe('FFFS');
});
