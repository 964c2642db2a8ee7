import { wifiDevice } from '../support/appDriver';
import { pointIn } from '../support/fingers';
import { numberedPoses, sequence } from '../support/runData';
import { expect, expectReceived, test } from './fixtures';

test('Splash shows until the app is ready, and leads to Home', async ({ app, page }) => {
  let letFontsLoad;
  const fontsMayLoad = new Promise((resolve) => (letFontsLoad = resolve));
  await page.route('**/*.ttf', (route) => fontsMayLoad.then(() => route.continue()));
  const opened = app.open('/');
  await expect(page.getByTestId('splash')).toBeVisible();
  letFontsLoad();
  await opened;
  await expect(app.button('Car')).toBeVisible();
});

test('an unknown route gets a page that leads Home', async ({ app, page }) => {
  await app.open('/no-such-screen');
  await expect(page.getByText('There is no such screen')).toBeVisible();
  await app.button('Go to Home').click();
  await expect(app.button('Car')).toBeVisible();
});

test('a crashed screen lets go of a held pad, and leads Home', async ({ app, page, board, fingers }) => {
  await app.openConnected('/', board);
  await app.button('Car').click();
  const finger = await fingers.down(app.button('Forward'));
  await expectReceived(board, ['F']);

  // Icons turn their name into a character while rendering, and a change of theme renders them again.
  await page.evaluate(() => {
    const { fromCharCode } = String;
    String.fromCharCode = (...codes) => {
      if (codes[0] === 0xe5d8) throw new Error('Broken on purpose');
      return fromCharCode(...codes);
    };
  });
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByText('This screen ran into a problem')).toBeVisible();
  await expectReceived(board, ['F', 'S']);

  await finger.lift();
  await app.button('Go to Home').click();
  await expect(app.button('Gamepad')).toBeVisible();
  await app.expectState('connected');
});

test('a toast never stands between a finger and a pad', async ({ app, page, board, fingers }) => {
  await app.openConnected('/car', board);
  board.print('#stopped');
  await expect(app.toast).toContainText('stopped its motors');
  await expect.poll(async () => (await pointIn(app.toast)).y).toBeLessThan(page.viewportSize().height - 80);
  await (await fingers.down(app.toast)).lift();
  await expectReceived(board, ['B', 'S']);
});

test('a run shows on Home, and Stop on any screen ends it', async ({ app, page, board }) => {
  await app.openConnected('/', board, { sequences: { items: [sequence('Patrol', ['F', 'L'], 600_000)] } });
  await app.button('Auto run').click();
  await app.button('Run Patrol').click();
  await expectReceived(board, ['F']);
  await app.goBack();
  await app.goBack();
  await expect(page.getByTestId('running-banner')).toContainText('Patrol');
  await app.button('Car').click();
  await app.button('Stop').tap();
  await app.goBack();
  await expect(page.getByTestId('running-banner')).toHaveCount(0);
  expect(board.received.at(-1)).toBe('S');
});

for (const [pointer, doubleTap] of Object.entries({
  mouse: (page, { x, y }) => page.mouse.dblclick(x, y),
  finger: (page, { x, y }) => page.touchscreen.tap(x, y).then(() => page.touchscreen.tap(x + 4, y + 4)),
})) {
  test(`a ${pointer}’s double tap on Save does not reach All off beneath it`, async ({
    app,
    page,
    board,
  }) => {
    await page.clock.install();
    await app.openConnected('/switches', board);
    await app.button('Add switch').click();
    for (const [name, text] of Object.entries({ Label: 'Lamp', 'On command': '1', 'Off command': '0' }))
      await app.field(name).fill(text);
    await page.clock.pauseAt(Date.now() + 60_000);
    await doubleTap(page, await pointIn(app.button('Save')));
    await page.clock.resume();
    await page.getByRole('switch', { name: 'Lamp' }).click();
    await expectReceived(board, ['1']);
  });
}

test('poses can still be edited while the link has failed', async ({ app, page, board }) => {
  board.sketch.options.token = 'unknown to the app';
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open('/arm', { devices: { items: [wifiDevice(board)] }, arm: { poses: numberedPoses(1) } });
  await app.expectState('failed');
  await page.getByRole('tab', { name: 'Poses' }).click();
  await app.button('Edit Pose 1').click();
  await expect(app.field('Name')).toHaveValue('Pose 1');
});
