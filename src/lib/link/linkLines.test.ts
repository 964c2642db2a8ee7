import { describe, expect, it } from 'vitest';
import { connectedRig, holdPad, wait, withFakeTime } from '../../../test/support/linkTest';
import { parseLinkLine, proofLine } from './linkLines';

withFakeTime();

it.each([
  ['#hello 250', { type: 'hello', pingIntervalMs: 250 }],
  [' #hello  0 ', { type: 'hello', pingIntervalMs: 100 }],
  ['#hello 99999999999', { type: 'hello', pingIntervalMs: 60_000 }],
  ['#auth 9f3a', { type: 'auth', nonce: '9f3a' }],
  ['#pong', { type: 'pong' }],
  ['#stopped', { type: 'stopped' }],
  ['#denied', { type: 'denied' }],
])('%j is a link line', (text, line) => expect(parseLinkLine(text)).toEqual(line));

it.each([
  '#hello',
  '#hello world',
  '#hello -5',
  '#auth',
  '#denied entry',
  'motor #stopped',
  '#ff8800',
  'pong',
])('%j is the board’s own text', (text) => expect(parseLinkLine(text)).toBeUndefined());

it('proves a token with HMAC-SHA-256', () => {
  expect(proofLine('Jefe', 'what do ya want for nothing?')).toBe(
    '#auth 5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
  );
});

describe('#stopped', () => {
  it('puts the controls at rest, and is no reading', async () => {
    const { board, log } = await connectedRig('esp32');
    board.print('#stopped\n');
    expect(log).toMatchObject({ rests: ['boardStopped'], received: ['#stopped'], whole: [] });
  });

  it('that crosses a new press stops the board too, so that the screen tells the truth', async () => {
    const { link, board } = await connectedRig('ws', { roundTripMs: 200 });
    board.print('#stopped');
    holdPad(link);
    await wait(500);
    expect(board.received).toEqual(['F', 'S']);
  });
});
