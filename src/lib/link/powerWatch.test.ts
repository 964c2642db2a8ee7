import { describe, expect, it } from 'vitest';
import {
  connectedRig,
  holdPad,
  wait,
  waitForState,
  waitUntil,
  watchedRig,
  withFakeTime,
} from '../../../test/support/linkTest';

withFakeTime();

const knocks = ({ requests }) => requests.filter(({ url }) => url === 'http://192.168.4.1:80/');

async function boardNamed(serverName) {
  const rig = watchedRig('ws');
  rig.board.serverName = serverName;
  await rig.connect();
  await wait(100);
  return rig;
}

describe.each(['ws', 'http'])('over %s', (kind) => {
  it('notices a loss of power within 10 s, whenever it comes', async () => {
    for (let ms = 20; ms < 7000; ms += 330) {
      const { link, board } = await connectedRig(kind);
      holdPad(link);
      await wait(ms);
      board.isInRange = false;
      expect(await waitForState(link, 'reconnecting')).toBeLessThanOrEqual(9000);
      await link.disconnect();
    }
  });

  it('asks with no command and no token', async () => {
    const rig = await connectedRig(kind, { endpoint: { token: 'key' } });
    await wait(4000);
    expect(knocks(rig).map(({ headers }) => headers)).toEqual([undefined, undefined]);
    expect(rig.board.sketch.heard).toEqual([]);
  });
});

it.each([{ readingIntervalMs: 1000 }, { pingIntervalMs: 5000 }])(
  'asks a board with %j only on connecting',
  async (sketch) => {
    const rig = await connectedRig('ws', { sketch });
    await wait(60_000);
    expect(knocks(rig)).toHaveLength(1);
  },
);

it('never again asks a board that ignored the first request', async () => {
  const rig = await boardNamed(null);
  await wait(60_000);
  expect([knocks(rig).length, rig.link.status.state]).toEqual([1, 'connected']);
});

it('forgives one lost request', async () => {
  const rig = await boardNamed('ESP32');
  rig.board.isInRange = false;
  await waitUntil(() => knocks(rig).length === 3);
  rig.board.isInRange = true;
  await wait(20_000);
  expect(rig.log.states).toEqual(['connecting', 'connected']);
});

it.each([
  ['held', (link, isOn) => (isOn ? holdPad(link) : link.release('drive'))],
  ['left turning', (link, isOn) => link.setLeftTurning('motor', isOn)],
])('leaves arduinoWebSockets alone while something is %s', async (_name, setMoving) => {
  const rig = await boardNamed('arduino-WebSocket-Server');
  setMoving(rig.link, true);
  await wait(60_000);
  expect(knocks(rig)).toHaveLength(1);
  setMoving(rig.link, false);
  await wait(1000);
  expect(knocks(rig)).toHaveLength(2);
});
