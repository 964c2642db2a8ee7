import { expect, expectReceived, test } from './fixtures';
import { expectLast, slider, typeValue } from './motion';

const servo = (number, changes) => ({
  id: `servo${number}`,
  name: '',
  limits: { min: 0, max: 180 },
  angle: 90,
  ...changes,
});
const direction = (page, name) => page.getByRole('radio', { name });

async function startMotor({ app, board }) {
  await app.openConnected('/motor', board);
  await typeValue(app, 'Speed', 180);
  await expectReceived(board, ['V:180']);
}

async function expectAtRest({ app, page }) {
  await expect(page.getByText('Stopped', { exact: true })).toBeVisible();
  await expect(app.field('Speed, exact value')).toHaveValue('0');
}

test('a turning motor reverses by way of zero, and a still one at once', async ({ app, page, board }) => {
  await app.openConnected('/motor', board);
  await direction(page, 'Forward').click();
  await typeValue(app, 'Speed', 180);
  await expectReceived(board, ['D:1', 'V:180']);
  await direction(page, 'Reverse').click();
  await expect(page.getByText('Turning in reverse')).toBeVisible();
  await app.button('Stop').tap();
  await expectReceived(board, ['D:1', 'V:180', 'V:0', 'D:0', 'V:180', 'V:0']);
  await expectAtRest({ app, page });
});

test('Stop from a second finger ends a drag of the speed', async ({ app, page, board, fingers }) => {
  await app.openConnected('/motor', board);
  const thumb = await fingers.down(slider(page, 'Speed'));
  await thumb.moveBy(40, 0);
  await expect(page.getByText('Turning', { exact: true })).toBeVisible();
  await (await fingers.down(app.button('Stop'))).lift();
  await thumb.moveBy(40, 0);
  await thumb.lift();
  await expectAtRest({ app, page });
  await app.button('Centre Servo 1').click();
  await expect.poll(() => board.received.slice(-2)).toEqual(['V:0', 'S1:90']);
});

test('Stop throws away a half-typed speed', async ({ app, page, board }) => {
  await startMotor({ app, board });
  await app.field('Speed, exact value').fill('250');
  await app.button('Stop').click();
  await app.button('Centre Servo 1').click();
  await expectReceived(board, ['V:180', 'V:0', 'S1:90']);
  await expectAtRest({ app, page });
});

const STOPPERS = {
  'the app goes inactive': ({ app }) => app.setActive(false),
  'the board says that it stopped': ({ board }) => board.print('#stopped'),
  'the link has dropped and come back': ({ board }) => board.dropLink(),
  'the command sheet covers Stop': async ({ app }) => {
    await app.button('Commands').click();
    await app.button('Close').click();
  },
  'the user disconnects': async ({ app }) => {
    await app.chip.click();
    await app.button('Disconnect').click();
  },
};
for (const [name, happen] of Object.entries(STOPPERS)) {
  test(`the motor stops when ${name}`, async ({ app, page, board }) => {
    await startMotor({ app, board });
    await happen({ app, board });
    await expectReceived(board, ['V:180', 'V:0']);
    await expectAtRest({ app, page });
  });
}

test('the motor keeps turning while another screen is looked at', async ({ app, board }) => {
  await startMotor({ app, board });
  await app.goBack();
  await app.button('Motor & servo').click();
  await expect(app.field('Speed, exact value')).toHaveValue('180');
  expect(board.received).toEqual(['V:180']);
});

test('a servo keeps its name and limits, stays within them, and centres between them', async ({
  app,
  page,
  board,
}) => {
  await app.openConnected('/motor', board);
  await app.button('Edit Servo 1').click();
  await app.field('Name').fill('Claw');
  await app.field('Minimum angle').fill('70');
  await app.field('Maximum angle').fill('60');
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText('The minimum must be below the maximum.');
  await app.field('Minimum angle').fill('20');
  await app.button('Save').click();
  await expect.poll(() => app.stored('motor')).toMatchObject({ servos: [{ name: 'Claw', angle: 60 }] });
  await page.reload();
  await app.button('Centre Claw').click();
  await expectReceived(board, ['S1:40']);
  await slider(page, 'Claw').press('Home');
  await expectReceived(board, ['S1:40', 'S1:20']);
});

test('two servos follow two fingers, and their dials turn before the lift', async ({
  app,
  page,
  board,
  fingers,
}) => {
  await page.setViewportSize({ width: 390, height: 1200 });
  await app.openConnected('/motor', board, { motor: { servos: [servo(1), servo(2)] } });
  const first = await fingers.down(slider(page, 'Servo 1'));
  const second = await fingers.down(slider(page, 'Servo 2'));
  await first.moveBy(150, 0, 15);
  await expectLast(board, 'S1:180');
  await second.moveBy(-150, 0, 15);
  await expectLast(board, 'S2:0');
  await expect(page.getByTestId('servo1').getByTestId('dial-needle')).toHaveAttribute(
    'style',
    /rotate\(180deg\)/,
  );
});

test('there are one to four servos, and each keeps its number', async ({ app, page, board }) => {
  await app.openConnected('/motor', board);
  await app.button('Edit Servo 1').click();
  await expect(app.button('Delete')).toBeHidden();
  await app.button('Cancel').click();
  for (let count = 1; count < 4; count += 1) await app.button('Add servo').click();
  await expect(app.button('Add servo')).toBeHidden();
  await app.button('Edit Servo 2').click();
  await app.button('Delete').click();
  await expect(slider(page, 'Servo 2')).toBeHidden();
  await app.button('Undo').click();
  await app.button('Centre Servo 2').click();
  await app.button('Centre Servo 4').click();
  await expectReceived(board, ['S2:90', 'S4:90']);
});

for (const [part, find] of Object.entries({
  track: ({ page }) => slider(page, 'Servo 1'),
  'step button': ({ app }) => app.button('Increase Servo 1'),
})) {
  test(`a scroll that starts on a slider's ${part} moves only the page`, async ({
    app,
    page,
    board,
    fingers,
  }) => {
    await app.openConnected('/motor', board, {
      motor: { servos: [1, 2, 3, 4].map((number) => servo(number)) },
    });
    const target = find({ app, page });
    const finger = await fingers.down(target, { x: 0.2 });
    const before = await target.boundingBox();
    await finger.moveBy(12, -200, 20);
    await finger.lift();
    await expect.poll(async () => (await target.boundingBox()).y).toBeLessThan(before.y - 100);
    await app.button('Stop').click();
    await expectReceived(board, ['V:0']);
  });
}
