import { describe, expect, it } from 'vitest';
import {
  connectedRig,
  wait,
  waitForState,
  watchedRig,
  withFakeTime,
} from '../../../../test/support/linkTest';

withFakeTime();

const IOS_401 = 'Received bad response code from server: 401.';
const ANDROID_401 = "Expected HTTP 101 response but was '401 Unauthorized'";

function behindProxy(refusal, endpoint = { token: 'key' }) {
  const rig = watchedRig('ws', { endpoint });
  rig.board.refuseSocket = (headers) => headers?.Authorization !== 'Bearer key' && refusal;
  const handshakes = () =>
    rig.requests.filter(({ url }) => url.startsWith('ws')).map(({ headers }) => headers);
  return { ...rig, handshakes };
}

describe('a refused handshake', () => {
  it.each([IOS_401, ANDROID_401])('is tried once more with the token after "%s"', async (refusal) => {
    const { connect, handshakes } = behindProxy(refusal);
    expect(await connect()).toBe(true);
    expect(handshakes()).toEqual([undefined, { Authorization: 'Bearer key' }]);
  });

  it.each([
    ['a wrong token', IOS_401, { token: 'wrong' }, 'accessRefused', 2],
    ['no token', IOS_401, {}, 'accessRefused', 1],
    ['403', IOS_401.replace('401', '403'), undefined, 'accessRefused', 1],
    ['401 in the port', 'Failed to connect to /192.168.4.1:401', undefined, 'unreachable', 1],
    ['an outside address', IOS_401, { token: 'key', host: 'home.example' }, 'tokenNeedsConsent', 1],
  ])('with %s fails', async (_name, refusal, endpoint, lastError, tries) => {
    const { link, connect, handshakes } = behindProxy(refusal, endpoint);
    await connect();
    expect([link.status, handshakes().length]).toEqual([{ state: 'failed', lastError }, tries]);
  });

  it('is not tried again where headers cannot be set', async () => {
    const { network, connect, handshakes } = behindProxy(IOS_401);
    network.canSetSocketHeaders = false;
    expect([await connect(), handshakes()]).toEqual([false, [undefined]]);
  });
});

it('gives up after 5 s, and closes a socket that opens later', async () => {
  const { link, endpoint, board, log } = watchedRig('ws', { roundTripMs: 7000 });
  link.connect(endpoint);
  expect(await waitForState(link, 'failed')).toBe(5000);
  await wait(10_000);
  expect([board.sockets.size, log.states]).toEqual([0, ['connecting', 'failed']]);
});

it('reads binary frames as lines', async () => {
  const { board, log } = await connectedRig('ws');
  board.print(new TextEncoder().encode('temp=23.4°\r\nhum=52\0').buffer);
  await wait(100);
  expect(log.whole).toEqual(['temp=23.4°', 'hum=52']);
});
