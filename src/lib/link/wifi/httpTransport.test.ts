import { describe, expect, it } from 'vitest';
import {
  connectedRig,
  holdPad,
  settled,
  wait,
  waitUntil,
  watchedRig,
  withFakeTime,
} from '../../../../test/support/linkTest';

withFakeTime();

const answering = (status) => () => new Response('code=1', { status });

/** A body that repeats `text` so many times and never ends. */
const unending = (text, times) => (_command, signal) => {
  let left = times;
  const start = (body) => signal.addEventListener('abort', () => body.error(new Error('aborted')));
  const pull = (body) => left-- > 0 && body.enqueue(new TextEncoder().encode(text));
  return new Response(new ReadableStream({ start, pull }));
};

it('sends the command alone, encoded, with the token in a header, and reads the reply', async () => {
  const options = { endpoint: { token: 'key' }, lineEnding: '\r\n', sketch: { onCommand: () => 'a=1\nb=2' } };
  const { link, requests, log } = await connectedRig('http', options);
  await settled(link.command('a+b &c=#1%'));
  expect(requests.at(-1)).toEqual({
    url: 'http://192.168.4.1:80/cmd?c=a%2Bb%20%26c%3D%231%25',
    headers: { Authorization: 'Bearer key' },
  });
  expect(log.whole).toEqual(['a=1', 'b=2']);
});

it.each([
  [302, 'httpRedirect'],
  [400, undefined],
  [401, 'accessRefused'],
  [403, 'accessRefused'],
  [404, 'httpNotFound'],
  [500, undefined],
  [502, 'unreachable'],
  [504, 'unreachable'],
])('connecting to a board that answers %i gives error %s', async (status, error) => {
  const { link, board, connect } = watchedRig('http');
  board.respond = answering(status);
  expect([await connect(), link.status.lastError]).toEqual([!error, error]);
});

it.each([
  [302, 'httpRedirect', 'connected'],
  [400, 'httpRejected', 'connected'],
  [403, 'accessRefused', 'failed'],
  [404, 'httpNotFound', 'connected'],
  [500, 'httpServerError', 'connected'],
  [503, 'unreachable', 'connected'],
])(
  'a command answered with %i is reported as %s, and its page is no reading',
  async (status, cause, state) => {
    const { link, board, log, requests } = await connectedRig('http');
    board.respond = answering(status);
    link.command('1');
    await wait(2000);
    expect([log.unsent, log.received, link.status.state]).toEqual([[['1', cause]], [], state]);
    expect(requests.filter(({ url }) => url.endsWith('c=1'))).toHaveLength(1);
  },
);

it.each([
  [500, 5],
  [404, 1],
])('a release answered with %i is tried %i times and then reported', async (status, tries) => {
  const { link, board, log } = await connectedRig('http');
  board.respond = answering(status);
  expect(await settled(link.stop('drive', 'S'))).toBe('failed');
  expect([log.sent.length, log.unsent.length]).toEqual([tries, 1]);
});

describe('a body', () => {
  it('that stalls is given a second, and its last line is no reading', async () => {
    const { link, board, log } = await connectedRig('http');
    board.respond = unending('hum=52\ntemp=2', 1);
    expect(await settled(link.command('1'))).toBe('written');
    expect(log).toMatchObject({
      received: ['hum=52', 'temp=2'],
      whole: ['hum=52'],
      warnings: ['replyStalled'],
    });
  });

  it.each([0, 100])('that stalls holds up no release asked for %i ms after the press', async (ms) => {
    const { link, board, requests } = await connectedRig('http');
    board.respond = unending('', 0);
    holdPad(link);
    await wait(ms);
    link.release('drive');
    expect(await waitUntil(() => requests.at(-1).url.endsWith('c=S'))).toBeLessThan(70);
  });

  it('without end is cut off', async () => {
    const { link, board, log } = await connectedRig('http');
    board.respond = unending(`${'x'.repeat(511)}\n`, Infinity);
    await settled(link.command('1'));
    expect([log.received.length, log.warnings]).toEqual([32, ['replyTooLarge']]);
  });
});

it('polls at the device’s interval, and builds no queue on a slow link', async () => {
  const poll = { command: '?', intervalMs: 200 };
  const { link, board } = await connectedRig('http', { endpoint: { poll } });
  await wait(1100);
  expect(board.received).toEqual(Array(5).fill('?'));
  board.roundTripMs = 600;
  await wait(20_000);
  link.command('1');
  expect(await waitUntil(() => board.received.includes('1'))).toBeLessThanOrEqual(900);
});

describe('a token for an outside address', () => {
  const outside = { host: 'home.example', token: 'key' };

  it('does not leave the phone unencrypted without consent', async () => {
    const { link, requests, connect } = watchedRig('http', { endpoint: outside });
    await connect();
    expect([link.status.lastError, requests]).toEqual(['tokenNeedsConsent', []]);
  });

  it.each([{ tls: true }, { plainTokenAllowed: true }])('is sent with %j', async (change) => {
    const { requests } = await connectedRig('http', { endpoint: { ...outside, ...change } });
    expect(requests[0].headers).toEqual({ Authorization: 'Bearer key' });
  });
});
