import { expect, expectReceived, test } from './fixtures';
import { expectInReach, expectLast, ownBindings, SCREEN_SIZES, slider, typeValue } from './motion';

const PADS = ['Forward', 'Back', 'Left', 'Right'];

test('the quickest tap on each pad sends its line and then the stop', async ({ app, page, board }) => {
  await app.openConnected('/car', board);
  for (const name of PADS) await app.button(name).tap();
  await app.button('Forward').click();
  await expectReceived(board, ['F', 'S', 'B', 'S', 'L', 'S', 'R', 'S', 'F', 'S']);
  await expect(page.getByTestId('last-sent')).toHaveText('S');
});

test('of two held pads the newer wins, and the stop goes only when none is held', async ({
  app,
  board,
  fingers,
}) => {
  await app.openConnected('/car', board);
  const forward = await fingers.down(app.button('Forward'));
  await (await fingers.down(app.button('Left'))).lift();
  await expectReceived(board, ['F', 'L', 'F']);
  const right = await fingers.down(app.button('Right'));
  await forward.lift();
  await right.moveBy(0, -300);
  await expectReceived(board, ['F', 'L', 'F', 'R']);
  await right.lift();
  await expectReceived(board, ['F', 'L', 'F', 'R', 'S']);
});

test('the speed can be dragged and stepped while a pad is held', async ({ app, page, board, fingers }) => {
  await app.openConnected('/car', board);
  const forward = await fingers.down(app.button('Forward'));
  const thumb = await fingers.down(slider(page, 'Speed'));
  await thumb.moveBy(150, 0, 15);
  await expect(app.field('Speed, exact value')).toHaveValue('255');
  await thumb.lift();
  await expectLast(board, 'V:255');
  await (await fingers.down(app.button('Decrease Speed'))).lift();
  await expectLast(board, 'V:254');
  await forward.lift();
  await expectLast(board, 'S');
  expect(board.received.filter((line) => !line.startsWith('V:'))).toEqual(['F', 'S']);
});

test('Stop acts on touch down, and the pads still held start nothing again', async ({
  app,
  board,
  fingers,
}) => {
  await app.openConnected('/car', board);
  const forward = await fingers.down(app.button('Forward'));
  const left = await fingers.down(app.button('Left'));
  const stop = await fingers.down(app.button('Stop'));
  await expectReceived(board, ['F', 'L', 'S']);
  for (const finger of [stop, left, forward]) await finger.lift();
  await app.button('Back').tap();
  await expectReceived(board, ['F', 'L', 'S', 'B', 'S']);
});

test('Stop sends once for a tap, a click, each key and a screen reader', async ({ app, board }) => {
  await app.openConnected('/car', board);
  await app.button('Stop').tap();
  await app.button('Stop').click();
  await app.button('Stop').press('Enter');
  await app.button('Stop').press('Space');
  await app.button('Stop').evaluate((button) => button.click());
  await app.button('Send').click();
  await expectReceived(board, ['S', 'S', 'S', 'S', 'S', 'V:200']);
});

const INTERRUPTIONS = {
  'the system takes the touch': ({ fingers }) => fingers.cancel(),
  'the app goes inactive': ({ app }) => app.setActive(false),
  'the screen is left': ({ app }) => app.button('Previous screen').press('Enter'),
  'the phone is turned': ({ page }) => page.setViewportSize({ width: 844, height: 390 }),
  'the command sheet opens': ({ app }) => app.button('Commands').press('Enter'),
};
for (const [name, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`a held pad stops when ${name}`, async ({ app, page, board, fingers }) => {
    await app.openConnected('/car', board);
    await fingers.down(app.button('Forward'));
    await expectReceived(board, ['F']);
    await interrupt({ app, page, fingers });
    await expectReceived(board, ['F', 'S']);
  });
}

test('a key holds a pad until it is let go or the focus leaves', async ({ app, page, board }) => {
  await app.openConnected('/car', board);
  await app.button('Forward').focus();
  await page.keyboard.down('Space');
  await page.keyboard.down('Space');
  await expectReceived(board, ['F']);
  await page.keyboard.up('Space');
  await page.keyboard.down('Enter');
  await page.keyboard.press('Tab');
  await expectReceived(board, ['F', 'S', 'F', 'S']);
});

test('a screen reader starts a pad with one click and stops it with the next', async ({ app, board }) => {
  await app.openConnected('/car', board);
  const click = (name) => app.button(name).evaluate((button) => button.click());
  await click('Left');
  await expectReceived(board, ['L']);
  for (const name of ['Left', 'Left', 'Stop', 'Left']) await click(name);
  await expectReceived(board, ['L', 'S', 'L', 'S', 'L']);
});

test('the speed takes keys and typed numbers, and refuses what is out of range', async ({
  app,
  page,
  board,
}) => {
  await app.openConnected('/car', board);
  for (const [key, line] of Object.entries({
    ArrowRight: 'V:201',
    End: 'V:255',
    PageDown: 'V:242',
    Home: 'V:0',
  })) {
    await slider(page, 'Speed').press(key);
    await expectLast(board, line);
  }
  await slider(page, 'Speed').press('Enter');
  await typeValue(app, 'Speed', 256);
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 0 to 255.');
  await typeValue(app, 'Speed', ' ٤٢ ');
  await expectReceived(board, ['V:201', 'V:255', 'V:242', 'V:0', 'V:42']);
});

test('a remembered speed is marked as unsent until this connection has had it', async ({
  app,
  page,
  board,
}) => {
  const unsent = page.getByText('Not sent yet');
  await app.openConnected('/car', board);
  await typeValue(app, 'Speed', 90);
  await expect(unsent).toBeHidden();
  await expectReceived(board, ['V:90']);
  await page.reload();
  await expect(unsent).toBeVisible();
  await app.button('Send').click();
  await expectReceived(board, ['V:90', 'V:90']);
  await expect(unsent).toBeHidden();
  board.dropLink();
  await expect(unsent).toBeVisible();
});

test('a repeating pad repeats while held, and nothing follows its stop', async ({
  app,
  page,
  board,
  fingers,
}) => {
  await page.clock.install();
  await app.openConnected('/car', board, ownBindings('car', { forward: { command: 'w', repeatMs: 100 } }));
  const finger = await fingers.down(app.button('Forward'));
  await expect.poll(() => board.received.length).toBeGreaterThan(2);
  await finger.lift();
  await page.clock.runFor(1000);
  await app.button('Back').tap();
  await expect.poll(() => board.received.join('')).toMatch(/^w{3,}SBS$/);
});

test('without a connection everything that sends is greyed out', async ({ app, page }) => {
  await app.open('/car');
  for (const name of [...PADS, 'Stop', 'Send', 'Increase Speed'])
    await expect(app.button(name)).toBeDisabled();
  await expect(slider(page, 'Speed')).toBeDisabled();
  await expect(app.button('Commands')).toBeEnabled();
});

for (const haptics of [true, false]) {
  test(`a pad follows the haptics setting when it is ${haptics}`, async ({ app, page, board }) => {
    await app.openConnected('/car', board, { settings: { haptics } });
    await page.evaluate(() => void (navigator.vibrate = () => (window.hasVibrated = true)));
    await app.button('Forward').tap();
    await expectReceived(board, ['F', 'S']);
    expect(await page.evaluate(() => Boolean(window.hasVibrated))).toBe(haptics);
  });
}

test('the screen stays awake only while the control is in front', async ({ app, page, board }) => {
  await page.addInitScript(() => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLocks += 1;
      return { release: () => (window.wakeLocks -= 1) };
    };
  });
  const wakeLocks = () => page.evaluate(() => window.wakeLocks);
  await app.openConnected('/car', board);
  await expect.poll(wakeLocks).toBe(1);
  await app.button('Board code').click();
  await expect(page).toHaveURL(/\/project\?id=car&tab=code/);
  await expect.poll(wakeLocks).toBe(0);
});

for (const size of SCREEN_SIZES) {
  test(`the pads are large and Stop is in reach at ${size.width}x${size.height}`, async ({ app, page }) => {
    await page.setViewportSize(size);
    await app.open('/car');
    await expectInReach(page, [...PADS, 'Stop'].map(app.button), 72);
  });
}
