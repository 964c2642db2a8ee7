import { numberedPoses, pose } from '../support/runData';
import { expect, expectReceived, test } from './fixtures';
import { dragDown, holdClock } from './runHelpers';

const POSES = [
  pose('Grip', [10, 20, 30, 40, 50, 60]),
  pose('Lift', [170, 160, 150, 140, 130, 120]),
  pose('Rest', [0, 0, 0, 0, 0, 0]),
];
const [GRIP, LIFT, REST] = POSES.map(({ angles }) => `A:${angles}`);

const withPoses = (playback = {}, joints = {}) => ({
  arm: {
    poses: POSES,
    joints,
    playback: { delayMs: 1000, loop: false, smooth: false, degreesPerSecond: 120, ...playback },
  },
});
const anglesOf = (line) => line.slice(2).split(',').map(Number);
const showTab = (page, name) => page.getByRole('tab', { name }).click();
const slider = (page, name) => page.getByRole('slider', { name, exact: true });
const expectLast = (board, line) => expect.poll(() => board.received.at(-1)).toBe(line);
const expectPoses = (app, names) =>
  expect.poll(async () => (await app.stored('arm'))?.poses.map(({ name }) => name)).toEqual(names);

async function typeAngle(app, joint, angle) {
  await app.field(`${joint}, exact value`).fill(String(angle));
  await app.field(`${joint}, exact value`).press('Enter');
}

test('acceptance 4: a saved pose sends the same angles after a restart', async ({ app, page, board }) => {
  await app.openConnected('/arm', board);
  const angles = { Base: 10, Shoulder: 20, Elbow: 30, Wrist: 40, 'Wrist roll': 50, Gripper: 60 };
  for (const [joint, angle] of Object.entries(angles)) await typeAngle(app, joint, angle);
  await expectLast(board, GRIP);
  await app.button('Save pose').click();
  await app.field('Name').fill('Grip');
  await app.button('Save').click();
  await expectPoses(app, ['Grip']);

  board.received.length = 0;
  await page.reload();
  await app.expectState('connected');
  await showTab(page, 'Poses');
  await app.button('Play Grip').click();
  await expectReceived(board, [GRIP]);
});

test('after a restart, moving one joint leaves the other five where they were', async ({
  app,
  page,
  board,
}) => {
  await app.openConnected('/arm', board, withPoses());
  await showTab(page, 'Poses');
  await app.button('Play Grip').click();
  await expect.poll(() => app.stored('armPosition')).toEqual({ angles: POSES[0].angles });
  await page.reload();
  await app.button('Increase Base').click();
  await expectReceived(board, [GRIP, 'A:11,20,30,40,50,60']);
});

test('two fingers move two joints, and the drawing follows before they lift', async ({
  app,
  page,
  board,
  fingers,
}) => {
  await app.openConnected('/arm', board);
  const drawing = page.getByRole('img', { name: 'The arm at its current angles' });
  const atRest = await drawing.innerHTML();
  const first = await fingers.down(slider(page, 'Base'));
  const second = await fingers.down(slider(page, 'Shoulder'));
  await first.moveBy(150, 0);
  await second.moveBy(-150, 0);
  await expectLast(board, 'A:180,0,90,90,90,90');
  await expect.poll(() => drawing.innerHTML()).not.toBe(atRest);
  await first.lift();
  await second.lift();
  await expect(app.field('Base, exact value')).toHaveValue('180');
  await expect(app.field('Shoulder, exact value')).toHaveValue('0');
});

test('a joint’s name and limits hold for its slider, other joints and poses', async ({
  app,
  page,
  board,
  fingers,
}) => {
  await app.openConnected('/arm', board, withPoses());
  await app.button('Edit Base').click();
  await app.field('Name').fill('Turret');
  await app.field('Minimum angle').fill('100');
  await app.field('Maximum angle').fill('100');
  await app.button('Save').click();
  await expect(app.sheet.getByRole('alert')).toHaveText('The minimum must be below the maximum.');
  await app.field('Maximum angle').fill('140');
  await app.button('Save').click();

  await app.button('Increase Shoulder').click();
  await expectReceived(board, ['A:100,91,90,90,90,90']);
  const finger = await fingers.down(slider(page, 'Turret'));
  await finger.moveBy(170, 0);
  await finger.lift();
  await expectLast(board, 'A:140,91,90,90,90,90');
  await showTab(page, 'Poses');
  await expect(page.getByTestId('pose').first()).toContainText('Held within the joint limits');
  await app.button('Play Grip').click();
  await expectLast(board, 'A:100,20,30,40,50,60');
});

test('a pose goes out in the user’s own template and range', async ({ app, page, board }) => {
  const own = { controlId: 'arm', button: 'pose', command: 'P {a6} {a1}', range: { min: 0, max: 18 } };
  await app.openConnected('/arm', board, { ...withPoses(), controlMaps: { overrides: [own] } });
  await showTab(page, 'Poses');
  await app.button('Play Lift').click();
  await expectReceived(board, ['P 12 17']);
});

test('a pose is renamed and updated, and its name must be its own', async ({ app, page, board }) => {
  await app.openConnected('/arm', board, withPoses());
  await showTab(page, 'Poses');
  await app.button('Edit Grip').click();
  for (const [name, error] of [
    [' LIFT ', 'Another pose has this name.'],
    [' ', 'Fill this in.'],
    ['x'.repeat(41), '40 characters'],
  ]) {
    await app.field('Name').fill(name);
    await app.button('Save').click();
    await expect(app.sheet.getByRole('alert')).toContainText(error);
  }
  await app.field('Name').fill('Pinch');
  await app.button('Save').click();
  await app.button('Edit Lift').click();
  await page.getByRole('switch', { name: 'Update to the current angles' }).click();
  await app.button('Save').click();
  await app.button('Play Pinch').click();
  await app.button('Play Lift').click();
  await expectReceived(board, [GRIP, 'A:90,90,90,90,90,90']);
});

test('without a board, poses are reordered and deleted with undo, but not played', async ({
  app,
  page,
  fingers,
}) => {
  await app.open('/arm', withPoses());
  await expect(slider(page, 'Base')).toBeDisabled();
  await showTab(page, 'Poses');
  await expect(app.button('Play Grip')).toBeDisabled();
  await expect(app.button('Play all')).toBeDisabled();
  await app.button('Reorder poses').click();
  await dragDown(fingers, app.button('Reorder Grip'), app.button('Reorder Lift'));
  await expectPoses(app, ['Lift', 'Grip', 'Rest']);
  await app.button('Done').click();
  await app.button('Edit Grip').click();
  await app.button('Delete').click();
  await expectPoses(app, ['Lift', 'Rest']);
  await app.button('Undo').click();
  await expectPoses(app, ['Lift', 'Grip', 'Rest']);
});

test('a 51st pose is refused, and the 50th plays', async ({ app, page, board }) => {
  const poses = numberedPoses(50);
  await app.openConnected('/arm', board, { arm: { poses } });
  await app.button('Save pose').click();
  await expect(app.toast).toContainText('The limit is 50 poses.');
  await showTab(page, 'Poses');
  await app.button('Play Pose 50').click();
  await expectReceived(board, [`A:${poses[49].angles}`]);
});

test('Play all waits its delay at each pose, marks it, and finishes', async ({ app, page, board }) => {
  await page.clock.install();
  await app.openConnected('/arm', board, withPoses());
  await showTab(page, 'Poses');
  await page.getByRole('button', { name: 'Playback' }).click();
  await app.field('Delay at each pose (ms)').fill('400');
  await app.button('Save').click();
  await expect(app.sheet).toBeHidden();
  await holdClock(page);
  await app.button('Play all').click();
  for (const [index, { name }] of POSES.entries()) {
    await page.clock.runFor(390);
    await expect(page.getByTestId('pose').filter({ hasText: 'playing' })).toContainText(name);
    await expectReceived(board, [GRIP, LIFT, REST].slice(0, index + 1));
    await page.clock.runFor(10);
  }
  await page.clock.runFor(100);
  await expect(app.button('Stop')).toBeDisabled();
  await expect(page.getByText('playing')).toBeHidden();
});

test('a loop outlasts a visit to Home, and ends on Stop', async ({ app, page, board }) => {
  await app.openConnected('/arm', board, withPoses({ loop: true, delayMs: 100 }));
  await showTab(page, 'Poses');
  await app.button('Play all').click();
  await app.goBack();
  await expect.poll(() => board.received.slice(0, 5)).toEqual([GRIP, LIFT, REST, GRIP, LIFT]);
  await app.button('Robot arm').click();
  await expect(page.getByTestId('now-playing')).toHaveText(/Grip|Lift|Rest/);
  await app.button('Stop').click();
  await expect(app.button('Stop')).toBeDisabled();
  await expect(page.getByTestId('now-playing')).toBeEmpty();
});

test('moving a joint takes over from Play all', async ({ app, page, board }) => {
  await app.openConnected('/arm', board, withPoses({ delayMs: 600_000 }));
  await showTab(page, 'Poses');
  await app.button('Play all').click();
  await showTab(page, 'Joints');
  await app.button('Increase Base').click();
  await expectReceived(board, [GRIP, 'A:11,20,30,40,50,60']);
  await expect(app.button('Stop')).toBeDisabled();
});

test('Play all ends on a disconnect, says so, and does not resume', async ({ app, page, board }) => {
  await app.openConnected('/arm', board, withPoses({ loop: true, delayMs: 100 }));
  await showTab(page, 'Poses');
  await app.button('Play all').click();
  await expect.poll(() => board.received).toContain(LIFT);
  board.dropLink();
  const sent = [...board.received];
  await expect(page.getByRole('alert')).toContainText('The board was disconnected.');
  await app.button('Play Rest').click();
  await expectReceived(board, [...sent, REST]);
});

test('smooth mode passes through angles within the limits, and ends on the exact pose', async ({
  app,
  page,
  board,
}) => {
  await app.openConnected(
    '/arm',
    board,
    withPoses({}, { gripper: { name: '', limits: { min: 60, max: 80 } } }),
  );
  await showTab(page, 'Poses');
  await page.getByRole('button', { name: 'Playback' }).click();
  await page.getByRole('switch', { name: 'Smooth' }).click();
  await app.button('Save').click();
  await app.button('Play Grip').click();
  await expectLast(board, GRIP);
  const lines = board.received.map(anglesOf);
  expect(lines.length).toBeGreaterThan(10);
  expect(lines).toEqual([...lines].sort(([a], [b]) => b - a));
  expect(lines.filter((angles) => angles[5] < 60 || angles[5] > 80)).toEqual([]);
});

test('Stop in a smooth move leaves the sliders where the arm is', async ({ app, page, board }) => {
  await app.openConnected('/arm', board, withPoses({ smooth: true, degreesPerSecond: 5 }));
  await showTab(page, 'Poses');
  await app.button('Play Rest').click();
  await expect.poll(() => board.received.length).toBeGreaterThan(2);
  await app.button('Stop').click();
  await showTab(page, 'Joints');
  const shown = await app.field('Base, exact value').inputValue();
  expect(Number(shown)).toBeGreaterThan(0);
  await expectLast(board, `A:${Array(6).fill(shown)}`);
});
