import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { LinkError } from '@/lib/link/errors';
import { memoryContext } from '../../test/support/memoryContext';
import { numberedPoses, pose } from '../../test/support/runData';
import { openArm } from './arm';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const low = pose('Low', [0, 0, 0, 0, 0, 0]);
const high = pose('High', [180, 180, 180, 180, 180, 180]);

async function setUp(poses, playback = {}, traits = {}) {
  const context = await memoryContext(traits);
  const arm = await openArm(context);
  arm.setState((state) => ({ poses, playback: { ...state.playback, ...playback } }));
  return { ...context, arm };
}

test('a limit that is set in the middle of a smooth move holds from the next line', async () => {
  const { arm, transport } = await setUp([high], { smooth: true });
  arm.play(high);
  await pass(300);
  arm.setJoint('base', { name: '', limits: { min: 0, max: 120 } });
  await pass(5000);
  expect(Math.max(...transport.written.map((line) => parseInt(line.slice(2))))).toBe(120);
  expect(transport.written.at(-1)).toBe('A:120,180,180,180,180,180');
});

test('a loop skips a pose that is deleted, and finishes when none is left', async () => {
  const { arm, runs, transport } = await setUp([low, high], { loop: true });
  arm.playAll();
  arm.deletePose(high);
  await pass(1500);
  arm.deletePose(low);
  await pass(5000);
  expect(transport.written).toEqual(['A:0,0,0,0,0,0', 'A:0,0,0,0,0,0']);
  expect(runs.getState().run.end).toBe('finished');
});

test('a pose that could not be sent is not taken for the arm’s position', async () => {
  const { arm, transport } = await setUp([low]);
  vi.spyOn(transport, 'write').mockRejectedValueOnce(new LinkError('writeFailed'));
  arm.play(low);
  await pass(100);
  arm.moveJoint('elbow', 91);
  await pass(100);
  expect(transport.written).toEqual(['A:90,90,91,90,90,90']);
});

test('when several poses are lost with the link, the arm stays at the last that was written', async () => {
  const { arm, transport } = await setUp([low, high], {}, { writeMs: 100 });
  for (const next of [low, high, high]) arm.play(next);
  await pass(150);
  transport.dropLink();
  await pass(0);
  expect(arm.currentAngles()).toEqual(low.angles);
});

test.each([
  ['a 51st pose', 'Another', 'arm.full'],
  ['two poses of one name', 'pose  1', 'arm.nameTaken'],
])('undo does not make %s', async (_, name, key) => {
  const poses = numberedPoses(50);
  const { arm, notices } = await setUp(poses);
  arm.deletePose(poses[0]);
  arm.poses.put(pose(name, low.angles));
  notices.getState().latest.undo();
  expect(arm.getState().poses).toHaveLength(50);
  expect(notices.getState().latest.key).toBe(key);
});

test('a damaged joint or pose costs no other', async () => {
  const elbow = { name: '', limits: { min: 20, max: 100 } };
  const stored = {
    arm: {
      joints: { base: { name: '', limits: { min: 90, max: 10 } }, elbow },
      poses: [pose('Bad', [1, 2, 3, 4, 5, 999]), low],
    },
  };
  const arm = await openArm(await memoryContext({ stored, onStorageProblem: vi.fn() }));
  expect(arm.getState()).toMatchObject({
    joints: { base: { limits: { min: 0, max: 180 } }, elbow },
    poses: [low],
  });
});

test('a slider starts from where a line from elsewhere left the arm', async () => {
  const { arm, link, bindings, transport } = await setUp([]);
  await link.command('A:10, 20,30,40,50,999');
  await link.command('A:1,2');
  arm.moveJoint('base', 11);
  await pass(100);
  expect(transport.written.at(-1)).toBe('A:11,20,30,40,50,180');

  bindings.set('arm', 'pose', { command: 'arm({a2}|{a1})', range: { min: 500, max: 2500 } });
  await link.command('arm(500|1500)');
  expect(arm.currentAngles()).toEqual([90, 0, 30, 40, 50, 180]);
});
