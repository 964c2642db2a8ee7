import { pointIn } from '../support/fingers';
import { expect, expectReceived, test } from './fixtures';
import { expectInReach, expectLast, ownBindings, SCREEN_SIZES } from './motion';

test.use({ viewport: { width: 844, height: 390 } });

const lastOf = (board, prefix) => board.received.findLast((line) => line.startsWith(prefix));

test('both sticks move at once, reach 100 each way, and end on 0,0', async ({
  app,
  page,
  board,
  fingers,
}) => {
  await app.openConnected('/gamepad', board);
  const expectSticks = (...lines) =>
    expect.poll(() => [lastOf(board, 'JL'), lastOf(board, 'JR')]).toEqual(lines);
  const left = await fingers.down(page.getByTestId('stick-left'));
  const right = await fingers.down(page.getByTestId('stick-right'));
  await left.moveBy(0, -80);
  await right.moveBy(80, 0);
  await expectSticks('JL:0,100', 'JR:100,0');
  await left.moveBy(0, 160);
  await right.moveBy(-160, 0);
  await expectSticks('JL:0,-100', 'JR:-100,0');
  await left.lift();
  await expectSticks('JL:0,0', 'JR:-100,0');
  await right.lift();
  await expectSticks('JL:0,0', 'JR:0,0');
});

test('a stick, the D-pad and the buttons work together', async ({ app, page, board, fingers }) => {
  await app.openConnected('/gamepad', board, ownBindings('gamepad', { y: { command: 'y', release: 'y0' } }));
  const stick = await fingers.down(page.getByTestId('stick-right'));
  await stick.moveBy(0, -80, 1);
  await expectReceived(board, ['JR:0,100']);
  const back = await fingers.down(app.button('Back'));
  for (const name of ['A', 'B', 'X', 'Y', 'Left']) await (await fingers.down(app.button(name))).lift();
  await back.lift();
  await stick.lift();
  await expectReceived(board, ['JR:0,100', 'B', 'a', 'b', 'x', 'y', 'y0', 'L', 'B', 'S', 'JR:0,0']);
});

test('touching a stick off its centre, or trembling in the dead zone, sends nothing', async ({
  app,
  page,
  board,
  fingers,
}) => {
  await app.openConnected('/gamepad', board);
  const finger = await fingers.down(page.getByTestId('stick-left'), { x: 0.8 });
  await finger.moveBy(3, 3);
  await finger.lift();
  await app.button('A').tap();
  await expectReceived(board, ['a']);
});

test('each stick has its own dead zone and inversion, which outlive a restart', async ({
  app,
  page,
  board,
  fingers,
}) => {
  await app.openConnected('/gamepad', board);
  await app.button('Stick settings').click();
  const settings = app.sheet.getByRole('group', { name: 'Left stick' });
  await settings.getByRole('slider').press('End');
  await settings.getByRole('switch', { name: 'Invert up and down' }).click();
  await expect
    .poll(() => app.stored('gamepad'))
    .toMatchObject({ leftStick: { deadZone: 0.5, invertY: true } });
  await page.reload();
  await app.expectState('connected');

  const left = await fingers.down(page.getByTestId('stick-left'));
  await left.moveBy(0, -24);
  await left.moveBy(0, -56, 1);
  await expectReceived(board, ['JL:0,-100']);
  await (await fingers.down(page.getByTestId('stick-right'))).moveBy(0, -24, 1);
  await expectLast(board, expect.stringMatching(/^JR:0,3\d$/));
});

const INTERRUPTIONS = {
  Stop: async ({ app, fingers }) => (await fingers.down(app.button('Stop'))).lift(),
  'the app going inactive': ({ app }) => app.setActive(false),
};
for (const [name, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`${name} centres a held stick, which then ignores its finger`, async ({
    app,
    page,
    board,
    fingers,
  }) => {
    await app.openConnected('/gamepad', board);
    const stick = page.getByTestId('stick-left');
    const centre = await pointIn(stick);
    const knobOffset = async () =>
      Math.abs(Math.round((await pointIn(stick.getByTestId('stick-knob'))).x - centre.x));
    const finger = await fingers.down(stick);
    await finger.moveBy(80, 0, 1);
    await expect.poll(knobOffset).toBeGreaterThan(40);
    await interrupt({ app, fingers });
    await finger.moveBy(-30, 0);
    await expect.poll(knobOffset).toBe(0);
    await finger.lift();
    await app.button('A').tap();
    await expectLast(board, 'a');
    expect(board.received.filter((line) => line.startsWith('JL'))).toEqual(['JL:100,0', 'JL:0,0']);
  });
}

test('the arrow keys push a focused stick', async ({ app, page, board }) => {
  await app.openConnected('/gamepad', board);
  await page.getByTestId('stick-left').focus();
  await page.keyboard.down('ArrowUp');
  await expectLast(board, 'JL:0,100');
  await page.keyboard.down('ArrowLeft');
  await expectLast(board, 'JL:-71,71');
  await page.keyboard.up('ArrowUp');
  await expectLast(board, 'JL:-100,0');
  await page.keyboard.press('Tab');
  await expectLast(board, 'JL:0,0');
});

test('a stick with another range ends on the middle of it', async ({ app, page, board, fingers }) => {
  const leftStick = { command: 'X{x}Y{y}', range: { min: 0, max: 1024 } };
  await app.openConnected('/gamepad', board, ownBindings('gamepad', { leftStick }));
  const finger = await fingers.down(page.getByTestId('stick-left'));
  await finger.moveBy(80, 0, 1);
  await expectReceived(board, ['X1024Y512']);
  await finger.lift();
  await expectLast(board, 'X512Y512');
});

for (const size of SCREEN_SIZES) {
  test(`every part is in reach at ${size.width}x${size.height}`, async ({ app, page }) => {
    await page.setViewportSize(size);
    await app.open('/gamepad');
    const buttons = ['Forward', 'Back', 'Left', 'Right', 'A', 'B', 'X', 'Y', 'Stop'].map(app.button);
    await expectInReach(
      page,
      [...buttons, page.getByTestId('stick-left'), page.getByTestId('stick-right')],
      44,
    );
  });
}
