import { describe, expect, it } from 'vitest';
import { LINK_KINDS } from '../../../../test/support/linkRig';
import {
  connectedRig,
  holdPad,
  settled,
  wait,
  waitForState,
  withFakeTime,
} from '../../../../test/support/linkTest';

withFakeTime();

const POSE = 'A:100,90,90,90,90,180';

async function loseAndRegain({ link, board }) {
  board.isInRange = false;
  board.dropLink();
  await waitForState(link, 'reconnecting');
  board.isInRange = true;
  await waitForState(link, 'connected');
  await wait(200);
}

async function drivingRig(kind, options) {
  const rig = await connectedRig(kind, options);
  holdPad(rig.link);
  await wait(100);
  return rig;
}

describe.each(LINK_KINDS)('over %s', (kind) => {
  it('a hold that a drop cut short is released first, and once', async () => {
    const rig = await drivingRig(kind);
    rig.link.events.on('status', ({ state }) => state === 'connected' && rig.link.command('next'));
    await loseAndRegain(rig);
    expect(rig.board.received).toEqual(['F', 'S', 'next']);
    expect(rig.log.rests).toEqual(['disconnected']);
  });

  it('a stop sent after the car left the range still arrives', async () => {
    const rig = await drivingRig(kind);
    rig.board.isInRange = false;
    rig.link.release('drive');
    await wait(2000);
    await loseAndRegain(rig);
    expect(rig.board.received).toEqual(['F', 'S']);
  });

  it('a stop that a sign of life followed is not sent again', async () => {
    const rig = await drivingRig(kind, { sketch: { readingIntervalMs: 1000 } });
    rig.link.release('drive');
    await wait(2000);
    await loseAndRegain(rig);
    expect(rig.board.received).toEqual(['F', 'S']);
  });
});

it.each([
  ['ws', 4000],
  ['hm10', 32_000],
])('a quiet %s board is trusted to have a stop after %i ms', async (kind, ms) => {
  const rig = await drivingRig(kind);
  rig.link.release('drive');
  await wait(ms);
  await loseAndRegain(rig);
  expect(rig.board.received).toEqual(['F', 'S']);
});

it('stays owed through failed retries and a drop right after reconnecting', async () => {
  const rig = await drivingRig('hm10');
  rig.board.powerOff();
  await waitForState(rig.link, 'failed');
  rig.board.powerOn();
  await rig.connect();
  await loseAndRegain(rig);
  expect(rig.board.received).toEqual(['F', 'S']);
});

describe('with two saved devices', () => {
  it('goes to the same board by its other protocol, and to no other board', async () => {
    const { link, board, endpoint } = await drivingRig('ws');
    board.dropLink();
    await settled(link.connect({ ...endpoint, host: '192.168.4.2' }));
    await wait(100);
    expect(board.received).toEqual(['F']);
    await settled(link.connect({ ...endpoint, protocol: 'http' }));
    await wait(100);
    expect(board.received).toEqual(['F', 'S']);
  });

  it('is not used up by the one that lacks the token', async () => {
    const locked = { sketch: { token: 'key' }, endpoint: { token: 'key' }, roundTripMs: 60 };
    const { link, board, endpoint, connect } = await drivingRig('ws', locked);
    board.dropLink();
    board.roundTripMs = 1400;
    link.connect({ ...endpoint, token: undefined });
    await waitForState(link, 'failed');
    board.roundTripMs = 60;
    await connect();
    await wait(100);
    expect(board.received).toEqual(['F', 'S']);
  });
});

it('keeps the line ending that the board needs, though the settings have none', async () => {
  const rig = await drivingRig('esp32', { lineEnding: '', sketch: { pingIntervalMs: 3000 } });
  rig.board.sketch.options.pingIntervalMs = undefined;
  await loseAndRegain(rig);
  expect(rig.board.received).toEqual(['F', 'S']);
});

describe('a line cut between two packets', () => {
  async function cutLine(rig) {
    rig.link.command(POSE);
    await wait(20);
    await loseAndRegain(rig);
    expect(rig.board.sketch.heard).toContain(`${POSE.slice(0, 20)}\u0018`);
  }

  it('swallows no stop and passes for no command', async () => {
    const rig = await drivingRig('clone');
    await cutLine(rig);
    expect(rig.board.received).toEqual(['F', 'S']);
    expect(rig.log.sent).toEqual(['F', 'S']);
    expect(rig.log.unsent).toEqual([[POSE, 'connectionLost']]);
  });

  it('does not run into the next command', async () => {
    const rig = await connectedRig('clone');
    await cutLine(rig);
    rig.link.command('1');
    await wait(100);
    expect(rig.board.received).toEqual(['1']);
  });

  it('is the only case in which a sketch gets anything but commands', async () => {
    const rig = await drivingRig('hm10');
    await loseAndRegain(rig);
    expect(rig.board.sketch.heard).toEqual(['F', 'S']);
  });
});
