import { afterEach, expect, test, vi } from 'vitest';
import { connectedLink } from '../../../test/support/memoryLink';
import { defaultBinding } from '../wire/bindings';
import { planTrial, TRIAL_MS, TrialPlayer } from './trial';

afterEach(() => vi.useRealTimers());

test.each([
  ['car', 'forward', {}, ['F', 'halt']],
  ['car', 'stop', { command: '{x}' }, ['{x}', undefined]],
  ['car', 'speed', { range: { min: 0, max: 9 } }, ['V:5', undefined]],
  ['gamepad', 'a', {}, ['a', '']],
  ['gamepad', 'leftStick', { range: { min: 0, max: 200 } }, ['JL:100,150', 'JL:100,100']],
  ['motor', 'speed', { range: { min: -100, max: 100 } }, ['V:50', 'V:0']],
  ['motor', 'forward', {}, ['D:1', undefined]],
])('trying %s %s with %j', (control, part, changes, lines) => {
  const trial = planTrial({ control, part, stop: 'halt' }, { ...defaultBinding(control, part), ...changes });
  expect([trial.command, trial.release]).toEqual(lines);
});

test('a trial ends by itself, or when the next begins', async () => {
  vi.useFakeTimers();
  const { link, transport } = await connectedLink();
  const player = new TrialPlayer(link);
  player.play({ command: 'one', release: 'end one' });
  player.play({ command: 'two', release: 'end two' });
  await vi.advanceTimersByTimeAsync(TRIAL_MS - 1);
  expect(transport.written).toEqual(['one', 'end one', 'two']);
  await vi.advanceTimersByTimeAsync(1);
  expect(transport.written.at(-1)).toBe('end two');
});
