import { expect, it } from 'vitest';
import {
  connectedRig,
  settled,
  wait,
  waitForState,
  watchedRig,
  withFakeTime,
} from '../../../test/support/linkTest';

withFakeTime();

const REFUSED = { state: 'failed', lastError: 'accessRefused' };
const locked = (token) => ({ sketch: { token: 'open sesame' }, endpoint: { token } });

it('proves the token without sending or showing it', async () => {
  const { link, board, log, requests } = await connectedRig('ws', locked('open sesame'));
  link.command('1');
  await wait(100);
  expect([board.received, log.sent]).toEqual([['1'], ['1']]);
  expect(JSON.stringify([board.sketch.heard, requests, log])).not.toContain('sesame');
});

it('is refused with a wrong token, never shows as connected, and does not retry', async () => {
  const { link, log, connect } = watchedRig('ws', locked('wrong'));
  await connect();
  await wait(10_000);
  expect([link.status, log.states]).toEqual([REFUSED, ['connecting', 'failed']]);
});

it('is refused without a token, also when a command went before the challenge', async () => {
  const { link, board } = await connectedRig('ws', locked(undefined));
  link.command('1');
  await wait(10_000);
  expect([link.status, board.received]).toEqual([REFUSED, []]);
});

it.each([
  [undefined, 16],
  ['key', 1016],
])('with token %s, takes an open board as connected after %i ms', async (token, ms) => {
  const { link, endpoint, board } = watchedRig('ws', { endpoint: { token } });
  link.connect(endpoint);
  expect(await waitForState(link, 'connected')).toBe(ms);
  expect(board.sketch.heard).toEqual([]);
});

it('still answers a challenge that comes late', async () => {
  const { board } = await connectedRig('ws', { endpoint: { token: 'key' } });
  board.print('#auth 1234');
  await wait(100);
  expect(board.sketch.heard).toEqual([expect.stringMatching(/^#auth [0-9a-f]{64}$/)]);
});

it('is not connected to a board that challenges and never greets', async () => {
  const { link, endpoint, board } = watchedRig('ws', { endpoint: { token: 'key' } });
  link.connect(endpoint);
  await wait(100);
  board.print('#auth 1234');
  expect(await waitForState(link, 'failed')).toBe(4900);
});

it.each(['ws', 'http'])('tests a %s board without a command or a change of state', async (kind) => {
  const { link, endpoint, board, log } = watchedRig(kind, locked('open sesame'));
  expect(await settled(link.test(endpoint))).toBeUndefined();
  expect(await settled(link.test({ ...endpoint, token: undefined }))).toBe('accessRefused');
  await wait(100);
  expect([board.received, log.states, board.openHandles]).toEqual([[], [], 0]);
});
