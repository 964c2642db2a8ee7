import { TEST_TOKEN } from '../../dev/testToken';
import { wifiDevice } from '../support/appDriver';
import { expect, expectReceived, test } from './fixtures';

async function fillWifiForm({ app, page }, fields, protocol = 'WebSocket') {
  await page.getByRole('tab', { name: 'Wi-Fi' }).click();
  await page.getByRole('radio', { name: protocol }).click();
  for (const [name, value] of Object.entries(fields)) await app.field(name).fill(String(value));
}

const addressOf = (board) => ({ Host: board.host, Port: board.port });
const scanned = (page, name) => page.getByTestId('scan-results').getByRole('button', { name });

test('acceptance 1: a scanned HM-10 connects with one tap', async ({ app, page }) => {
  await app.open('/');
  await app.button('Devices').click();
  await expect(page.getByText('No devices yet — scan or add a Wi-Fi board.')).toBeVisible();
  await app.button('Scan').click();
  await app.expectState('scanning');
  await expect(scanned(page, 'HM-10')).toContainText(/-\d+ dBm/);
  await scanned(page, 'HM-10').click();
  await app.expectState('connected');
  await expect(app.chip).toContainText('HM-10');
});

test('acceptance 2: Forward sends F and then S, as the Terminal shows', async ({
  app,
  page,
  board,
  fingers,
}) => {
  await app.openConnected('/', board);
  await app.button('Car').click();
  const finger = await fingers.down(app.button('Forward'));
  await expectReceived(board, ['F']);
  await finger.lift();
  await expect.poll(() => board.messages).toEqual(['F\n', 'S\n']);
  await app.goBack();
  await app.button('Terminal').click();
  await expect(page.getByTestId('terminal-tx')).toHaveText(['F', 'S']);
});

test('acceptance 6: host 999.1.1.1 is refused and nothing is saved', async ({ app, page }) => {
  await app.open('/devices');
  await fillWifiForm({ app, page }, { Name: 'Garage', Host: '999.1.1.1' });
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toContainText('Not a valid IP address');
  await expect(app.field('Name')).toHaveValue('Garage');
  expect(await app.stored('devices')).toBeUndefined();
});

for (const protocol of ['WebSocket', 'HTTP']) {
  test(`acceptance 7: testing a powered-off board over ${protocol} gives up after 5 s`, async ({
    app,
    page,
    board,
  }) => {
    board.powerOff();
    await page.clock.install();
    await app.open('/devices');
    await fillWifiForm({ app, page }, addressOf(board), protocol);
    await page.clock.pauseAt(Date.now() + 60_000);
    await app.button('Test').click();
    await expect(app.button('Test')).toHaveAttribute('aria-busy', 'true');
    await page.clock.runFor(4900);
    await expect(page.getByText('Board not reachable')).toBeHidden();
    await page.clock.runFor(200);
    await expect(page.getByText('Board not reachable')).toBeVisible();
  });

  test(`a ${protocol} board is tested without a command, saved, and driven`, async ({ app, page, board }) => {
    await app.open('/');
    await app.button('Car').click();
    await fillWifiForm({ app, page }, { Name: 'Rover', ...addressOf(board) }, protocol);
    await app.button('Test').click();
    await expect(page.getByText('The board answered')).toBeVisible();
    await app.button('Save').click();
    await app.button('Forward').tap();
    await expectReceived(board, ['F', 'S']);
    expect(board.sketch.heard).toEqual(['F', 'S']);
  });

  test(`a token opens a locked ${protocol} board and is in no URL or plain storage`, async ({
    app,
    page,
    board,
  }) => {
    board.sketch.options.token = TEST_TOKEN;
    await app.open('/devices');
    await fillWifiForm({ app, page }, addressOf(board), protocol);
    for (const wrong of ['', 'not-the-token']) {
      await app.field('Access token').fill(wrong);
      await expect(page.getByText('Access refused')).toBeHidden();
      await app.button('Test').click();
      await expect(page.getByText('Access refused')).toBeVisible();
    }
    await app.field('Access token').fill(` ${TEST_TOKEN} `);
    await app.button('Save').click();
    await app.expectState('connected');
    await app.setActive(false);
    const exposed = [
      await page.evaluate(() => ({ ...localStorage })),
      board.requests.map(({ url }) => url),
      board.messages,
    ];
    expect(JSON.stringify(exposed)).not.toContain(TEST_TOKEN);
  });
}

test('a BLE car moves within four taps at first launch, and two after that', async ({ app, page }) => {
  const received = () => page.evaluate(() => globalThis.standIns.esp32.received);
  await app.open('/');
  await app.button('Car').tap();
  await scanned(page, 'ESP32').tap();
  await app.button('Save').tap();
  await app.button('Forward').tap();
  await expect.poll(received).toEqual(['F', 'S']);

  await app.open('/');
  await app.button('Car').tap();
  await app.button('Forward').tap();
  await expect.poll(received).toEqual(['F', 'S']);
});

test('a control can be opened without connecting, and is then greyed out', async ({ app }) => {
  await app.open('/');
  await app.button('Car').click();
  await app.button('Continue without connecting').click();
  await expect(app.button('Forward')).toBeDisabled();
  await app.expectState('offline');
  await app.goBack();
  await expect(app.button('Gamepad')).toBeVisible();
});

test('a saved board carries a badge in the scan list', async ({ app, page }) => {
  await app.open('/devices');
  await app.button('Scan').click();
  await scanned(page, 'HM-10').click();
  await app.button('Save').click();
  await expect(scanned(page, 'HM-10')).toContainText('saved');
  await expect(scanned(page, 'ESP32')).not.toContainText('saved');
});

for (const [message, fault] of [
  ['Turn on Bluetooth', () => globalThis.standIns.ble.setState('PoweredOff')],
  ['Bluetooth access is not allowed', () => globalThis.standIns.ble.setState('Unauthorized')],
  ['Turn on Location', () => (globalThis.standIns.ble.scanError = 601)],
]) {
  test(`a scan that cannot start says "${message}"`, async ({ app, page }) => {
    await app.open('/devices');
    await page.evaluate(fault);
    await app.button('Scan').click();
    await expect(page.getByRole('alert')).toContainText(message);
    await app.button('Open settings').click();
    expect(await page.evaluate(() => globalThis.standIns.openedSettings)).toHaveLength(1);
  });
}

test('scanning resumes on returning with Bluetooth turned on', async ({ app, page }) => {
  await app.open('/devices');
  await page.evaluate(() => globalThis.standIns.ble.setState('PoweredOff'));
  await app.button('Scan').click();
  await expect(page.getByText('Turn on Bluetooth')).toBeVisible();
  await page.evaluate(() => globalThis.standIns.ble.setState('PoweredOn'));
  await app.setActive(true);
  await expect(scanned(page, 'HM-10')).toBeVisible();
});

test('a pasted URL spreads over the form', async ({ app, page, board }) => {
  await app.open('/devices');
  await fillWifiForm({ app, page }, { Host: ` WS://${board.host}:${board.port}/robot ` }, 'HTTP');
  await app.field('Name').focus();
  await expect(app.field('Host')).toHaveValue(board.host);
  await expect(app.field('Port')).toHaveValue(String(board.port));
  await app.button('Save').click();
  await app.expectState('connected');
  expect(board.requests[0].url).toBe('/robot');
});

test('saved devices can be connected, edited, made the default and deleted', async ({ app, page, board }) => {
  const items = [
    wifiDevice(board),
    wifiDevice(board, { id: 'shed', name: 'Shed', protocol: 'http', isDefault: false }),
  ];
  await app.open('/devices', { devices: { items } });
  await page.getByText('Shed').click();
  await expect(app.chip).toContainText('Shed');
  await app.expectState('connected');

  await app.button('Edit Shed').click();
  await app.field('Name').fill('Barn');
  await app.button('Close').click();
  await app.button('Keep editing').click();
  await app.sheet.getByRole('button', { name: 'Save' }).click();
  await expect(app.chip).toContainText('Barn');

  await app.button('Set as default').click();
  await page.reload();
  await expect(app.chip).toContainText('Barn');

  await app.button('Delete Barn').click();
  await app.button('Delete').click();
  await app.expectState('offline');
  expect((await app.stored('devices')).items.map(({ name }) => name)).toEqual(['Bench']);
});

test('the chip switches device and disconnects', async ({ app, board }) => {
  const items = [wifiDevice(board), wifiDevice(board, { id: 'shed', name: 'Shed', isDefault: false })];
  await app.open('/car', { devices: { items } });
  await app.chip.click();
  await app.sheet.getByText('Shed').click();
  await expect(app.chip).toContainText('Shed');
  await app.chip.click();
  await app.button('Disconnect').click();
  await app.expectState('offline');
});

test('leaving a half-filled form asks first', async ({ app, page }) => {
  await app.open('/');
  await app.button('Devices').click();
  await fillWifiForm({ app, page }, { Name: 'Garage' });
  await app.goBack();
  await app.button('Keep editing').click();
  await expect(app.field('Name')).toHaveValue('Garage');
  await app.goBack();
  await app.button('Discard').click();
  await expect(app.button('Car')).toBeVisible();
});

test('the offer to save a board waits for a sheet that was opened while it connected', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open('/devices');
  await app.button('Scan').click();
  await scanned(page, 'HM-10').waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await scanned(page, 'HM-10').click();
  await app.chip.click();
  await page.clock.resume();
  await app.expectState('connected');
  await expect(page.getByText('Keep this board?')).toHaveCount(0);
  await app.button('Close').click();
  await expect(page.getByText('Keep this board?')).toBeVisible();
});

test('a learner with a Wi-Fi board mends a wrong token and goes on to the control', async ({
  app,
  page,
  board,
}) => {
  board.sketch.options.token = TEST_TOKEN;
  await app.open('/project?id=car');
  await page.getByRole('radio', { name: 'ESP8266' }).click();
  await app.button('Open control').click();
  await expect(app.field('Host')).toBeVisible();
  await fillWifiForm({ app, page }, { Name: 'Rover', ...addressOf(board), 'Access token': 'mistyped' });
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toContainText('Access refused');
  await app.button('Edit Rover').click();
  await app.sheet.getByLabel('Access token').fill(TEST_TOKEN);
  await app.sheet.getByRole('button', { name: 'Save' }).click();
  await app.button('Open control').click();
  await app.button('Forward').tap();
  await expectReceived(board, ['F', 'S']);
});
