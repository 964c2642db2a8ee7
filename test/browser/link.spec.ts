import { createHm10 } from '../../dev/ble/fakePeripheral';
import { bleDevice } from '../support/appDriver';
import { expect, expectReceived, test } from './fixtures';

async function driveForward({ app, board, fingers }, device) {
  await app.openConnected('/', board, {}, device);
  await app.button('Car').click();
  await app.button('Forward').click({ trial: true });
  const finger = await fingers.down(app.button('Forward'));
  await expectReceived(board, ['F']);
  return finger;
}

async function openCarOnHm10(app) {
  await app.open('/car', { devices: { items: [bleDevice(createHm10().spec)] } });
  await app.expectState('connected');
}

/** Opens the Car over HTTP and holds Forward, which the board answers through `answer`. */
async function pressOverHttp({ app, board, fingers }, answer) {
  await app.openConnected('/car', board, {}, { protocol: 'http' });
  board.intercept = (command, response) => command === 'F' && (answer(response), true);
  return fingers.down(app.button('Forward'));
}

for (const [cause, interrupt] of Object.entries({
  'the system cancels the touch': ({ fingers }) => fingers.cancel(),
  'the app loses the foreground': ({ app }) => app.setActive(false),
  'the screen is left': ({ page }) => page.goBack(),
})) {
  test(`the car stops when ${cause}`, async ({ app, page, board, fingers }) => {
    await driveForward({ app, board, fingers });
    await interrupt({ app, page, fingers });
    await expectReceived(board, ['F', 'S']);
  });
}

test('a drop greys the pads, queues nothing, and the stop goes first afterwards', async ({
  app,
  board,
  fingers,
}) => {
  const finger = await driveForward({ app, board, fingers });
  board.powerOff();
  board.dropLink();
  await app.expectState('reconnecting');
  await expect(app.button('Forward')).toBeDisabled();
  await finger.lift();
  await (await fingers.down(app.button('Forward'))).lift();
  await board.powerOn();
  await app.expectState('connected');
  await app.button('Back').tap();
  await expectReceived(board, ['F', 'S', 'B', 'S']);
});

for (const protocol of ['ws', 'http']) {
  test(`a ${protocol} board that went silent fails, and Try again delivers the stop`, async ({
    app,
    page,
    board,
    fingers,
  }) => {
    await page.clock.install();
    const firstCheck = page.waitForResponse(`http://${board.host}:${board.port}/`);
    const finger = await driveForward({ app, board, fingers }, { protocol });
    await firstCheck;
    board.powerOff();
    await finger.lift();
    for (const state of ['reconnecting', 'failed']) {
      const chipAfterASecond = () => page.clock.runFor(1000).then(() => app.chip.textContent());
      await expect.poll(chipAfterASecond, { intervals: [10], timeout: 30_000 }).toContain(state);
    }
    await expect(page.getByRole('alert').filter({ visible: true })).toContainText('Board not reachable');
    await board.powerOn();
    await app.button('Try again').click();
    await app.expectState('connected');
    await expectReceived(board, ['F', 'S']);
  });
}

test('Bluetooth switched off under a held pad is named, and the stop follows when it is back', async ({
  app,
  page,
  fingers,
}) => {
  const received = () => page.evaluate(() => globalThis.standIns.hm10.received);
  const setRadio = (state) => page.evaluate((next) => globalThis.standIns.ble.setState(next), state);
  await openCarOnHm10(app);
  const finger = await fingers.down(app.button('Forward'));
  await expect.poll(received).toEqual(['F']);
  await setRadio('PoweredOff');
  await finger.lift();
  await expect(page.getByText('Turn on Bluetooth')).toBeVisible({ timeout: 30_000 });
  await setRadio('PoweredOn');
  await app.button('Try again').click();
  await expect.poll(received).toEqual(['F', 'S']);
});

test('deleting the device in use frees its radio', async ({ app, page }) => {
  await openCarOnHm10(app);
  await app.chip.click();
  await app.button('Add or edit devices').click();
  await app.button('Delete HM-10').click();
  await app.button('Delete').click();
  await expect(app.chip).toContainText('No device');
  await expect.poll(() => page.evaluate(() => Boolean(globalThis.standIns.hm10.onLinkLost))).toBe(false);
});

test('a board that stopped itself says so, and the held pad lets go', async ({ app, board, fingers }) => {
  await driveForward({ app, board, fingers });
  board.print('#stopped');
  await expect(app.toast).toContainText('The board stopped its motors');
  await expectReceived(board, ['F', 'S']);
});

test('garbled bytes from an HM-10 are blamed on the baud rate', async ({ app, page }) => {
  await openCarOnHm10(app);
  await page.evaluate(() => globalThis.standIns.hm10.print(new Uint8Array(2000).fill(0xf8)));
  await expect(app.toast).toContainText('baud rate');
});

for (const [name, answer, message] of [
  ['404', (response) => response.writeHead(404).end(), 'The board has no /cmd page'],
  ['500', (response) => response.writeHead(500).end(), 'The board reported an error'],
  [
    'a redirect',
    (response) => response.writeHead(302, { Location: '/cmd?c=X' }).end(),
    'redirects elsewhere',
  ],
  ['a huge body', (response) => response.end('<p>text</p>\n'.repeat(500_000)), 'too large'],
  ['a body that stalls', (response) => response.write('temp=2'), 'did not finish'],
]) {
  test(`a command answered with ${name} is explained, and its stop still arrives`, async ({
    app,
    board,
    fingers,
  }) => {
    const finger = await pressOverHttp({ app, board, fingers }, answer);
    await expect(app.toast).toContainText(message);
    await finger.lift();
    await expectReceived(board, ['S']);
    await app.expectState('connected');
  });
}

for (const status of [401, 403]) {
  test(`a command answered with ${status} shows "Access refused"`, async ({ app, page, board, fingers }) => {
    await pressOverHttp({ app, board, fingers }, (response) => response.writeHead(status).end());
    await app.expectState('failed');
    await expect(page.getByRole('alert')).toContainText('Access refused');
  });
}

test('a repeated command reaches the board even if its reply may be cached', async ({ app, board }) => {
  board.intercept = (_command, response) => void response.setHeader('Cache-Control', 'max-age=3600');
  await app.openConnected('/car', board, {}, { protocol: 'http' });
  await app.button('Forward').tap();
  await expectReceived(board, ['F', 'S']);
  await app.button('Forward').tap();
  await expectReceived(board, ['F', 'S', 'F', 'S']);
});
