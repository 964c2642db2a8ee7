import { AxeBuilder } from '@axe-core/playwright';
import cases from '../cases/readings.json';
import { bleDevice } from '../support/appDriver';
import { expect, test } from './fixtures';

const tile = (page, key) => page.getByTestId(`reading-${key}`);
const tileKeys = (page) =>
  page.getByTestId(/^reading-/).evaluateAll((tiles) => tiles.map(({ dataset }) => dataset.testid.slice(8)));
const expectTiles = (page, keys) => expect.poll(() => tileKeys(page)).toEqual(keys);
const chart = (page) => page.getByTestId('chart');
const valueLabels = (page) => page.getByTestId('chart-values').locator('> *');
const printSeries = (board, key, values) => board.print(values.map((value) => `${key}=${value}`).join('\n'));

async function chartPoints(page) {
  const path = await chart(page).getByTestId('trace').getAttribute('d');
  return path
    .slice(1)
    .split('L')
    .map((point) => point.split(' ').map(Number));
}

test('acceptance 5: the temp tile shows 23.4 and the chart grows', async ({ app, page, board }) => {
  await app.openConnected('/', board);
  await app.button('Readings').click();
  await expect(page.getByText('Waiting for data…')).toBeVisible();
  for (const count of [1, 2, 3]) {
    board.print('temp=23.4\r\n');
    await expect.poll(() => chartPoints(page)).toHaveLength(count);
  }
  await expect(tile(page, 'temp')).toContainText('Temperature23.4°C');
  await expect(tile(page, 'temp').getByTestId('trace')).toBeAttached();
  expect(board.sketch.heard).toEqual([]);
  expect((await new AxeBuilder({ page }).include('main').analyze()).violations).toEqual([]);
});

test('a line cut across BLE notifications is read whole', async ({ app, page }) => {
  await app.open('/readings', {
    devices: { items: [bleDevice({ id: 'A4:06:E9:7C:10:10', name: 'HM-10' })] },
  });
  await expect(tile(page, 'hum')).toContainText('%');
  await page.evaluate(() => standIns.hm10.print('Air pressure = 1013.25 hPa\r\n'));
  await expect(tile(page, 'air pressure')).toContainText('Air pressure1013.25hPa');
});

test('the case file makes its tiles and no others', async ({ app, page, board }) => {
  await app.openConnected('/readings', board);
  for (const [line] of cases.lines) board.print(line);
  board.print('__proto__=7');
  await expectTiles(page, [
    ...new Set(cases.lines.flatMap(([, values]) => Object.keys(values))),
    '__proto__',
  ]);
  await expect(tile(page, 'gas')).toContainText('1200');
});

test('an echo makes no tile', async ({ app, page, board }) => {
  board.sketch.options.onCommand = (command) => `${command}\nrpm=900`;
  await app.openConnected('/', board);
  await app.button('Terminal').click();
  await app.field('Command').fill('V:128');
  await app.button('Send').click();
  await app.goBack();
  await app.button('Readings').click();
  await expectTiles(page, ['rpm']);
});

test('the last line stands beside the expected form until a reading comes', async ({ app, page, board }) => {
  await app.openConnected('/readings', board);
  board.print('Booting\ntemp=23,4');
  await expect(page.getByTestId('unread-line')).toContainText(/temp=23,4.*temp=23\.4/);
  board.print('temp=23.4\nDone');
  await expect(page.getByTestId('unread-line')).toBeHidden();
});

test('a value shows its age once stale, and after a restart', async ({ app, page, board }) => {
  await page.clock.install();
  await app.openConnected('/readings', board);
  const start = Date.now();
  await page.clock.setFixedTime(start);
  board.print('Depth: 4.50 cm');
  await expect(tile(page, 'depth')).toContainText(/4\.50cm$/);
  await page.clock.setFixedTime(start + 180_000);
  await expect(tile(page, 'depth')).toContainText('3 min ago');
  board.print('Depth: 4.75 cm');
  await expect(tile(page, 'depth')).toContainText(/4\.75cm$/);
  await expect.poll(() => app.stored('readings')).toMatchObject({ lastValues: [{ value: 4.75 }] });
  await page.reload();
  await expect(tile(page, 'depth')).toContainText('4.75cm0 s ago');
});

test('the chart holds the last 100 samples of the tapped tile', async ({ app, page, board }) => {
  await app.openConnected('/readings', board);
  board.print('temp=20');
  printSeries(
    board,
    'n',
    Array.from({ length: 130 }, (_, index) => index + 1),
  );
  await tile(page, 'n').click();
  await expect(chart(page)).toContainText('100 samples');
  await expect(chart(page)).toContainText('Minimum31Mean80.5Maximum130');
  await expect(page.getByTestId('chart-times').locator('> *')).toHaveText([/\d:\d\d:\d\d/, /\d:\d\d:\d\d/]);
});

for (const [name, values, labels, heights] of [
  ['one sample', [7], ['6', '7', '8'], [0.5]],
  ['a flat line', [23.4, 23.4, 23.4], ['23.3', '23.4', '23.5'], [0.5, 0.5, 0.5]],
  ['negative values', [-20, 0, -10, 20], ['-20', '-10', '0', '10', '20'], [0, 0.5, 0.25, 1]],
]) {
  test(`the chart draws ${name}`, async ({ app, page, board }) => {
    await app.openConnected('/readings', board);
    printSeries(board, 'x', values);
    await expect(valueLabels(page)).toHaveText(labels);
    const { height } = await page.getByTestId('chart-plot').boundingBox();
    expect((await chartPoints(page)).map(([, y]) => 1 - y / height)).toEqual(heights);
    await expect(chart(page).locator('circle')).toBeVisible();
  });
}

test('a touch reads a point, and the chart holds still under a drag', async ({
  app,
  page,
  board,
  fingers,
}) => {
  await app.openConnected('/readings', board);
  printSeries(board, 'temp', [10, 20, 30]);
  const [plot, point] = [page.getByTestId('chart-plot'), page.getByTestId('chart-point')];
  await expect.poll(() => chartPoints(page)).toHaveLength(3);
  await plot.tap();
  await expect(point).toContainText('20 °C');
  await plot.tap();
  await expect(point).toBeHidden();

  const finger = await fingers.down(plot);
  await finger.moveBy(-130, 0);
  await expect(point).toContainText('10 °C');
  board.print('temp=40');
  await expect(tile(page, 'temp')).toContainText('40');
  expect(await chartPoints(page)).toHaveLength(3);
  await finger.lift();
  await expect.poll(() => chartPoints(page)).toHaveLength(4);
});

test('Pause holds the chart and its CSV while the tiles go on', async ({ app, page, board, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.openConnected('/readings', board);
  printSeries(board, 'temp', [-1.5, 2]);
  await app.button('Pause').click();
  board.print('temp=9');
  await expect(tile(page, 'temp')).toContainText('9.0');
  expect(await chartPoints(page)).toHaveLength(2);
  await app.button('Copy as CSV').click();
  await expect(app.toast).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^time,key,value,unit\s+\S+Z,temp,-1\.5,°C\s+\S+Z,temp,2,°C$/,
  );
  await app.button('Resume').click();
  await expect.poll(() => chartPoints(page)).toHaveLength(3);
});

test('a tile is added ahead of its key, and refuses a key that is taken', async ({ app, page, board }) => {
  await app.openConnected('/readings', board);
  await app.button('Add tile').click();
  board.print('temp=20');
  await expectTiles(page, ['temp']);
  await app.field('Key').fill('TEMP');
  await app.field('Label').fill('Air');
  await app.field('Unit').fill('ppm');
  await app.field('Decimals').fill('9');
  await app.button('Save').click();
  await expect(app.sheet.getByRole('alert')).toHaveText([/Another tile/, /from 0 to 6/]);
  await app.field('Key').fill(' CO2 ');
  await app.field('Decimals').fill('0');
  await app.button('Save').click();
  await expect(tile(page, 'co2')).toContainText('No value yet');
  board.print('co2=412.6');
  await expect(tile(page, 'co2')).toContainText('Air413ppm');
});

test('an edited tile follows the board in what was left alone', async ({ app, page, board }) => {
  await app.openConnected('/readings', board);
  board.print('temp=20,hum=50');
  await app.button('Edit tiles').click();
  for (const [name, field, text] of [
    ['Temperature', 'Label', 'Attic'],
    ['Humidity', 'Unit', ''],
  ]) {
    await app.button(`Edit ${name}`).click();
    await app.field(field).fill(text);
    await app.button('Save').click();
  }
  await expect(app.sheet).toBeHidden();
  await page.reload();
  await app.expectState('connected');
  board.print('temp=68.25 °F,hum=51');
  await expect(tile(page, 'temp')).toContainText('Attic68.25°F');
  await expect(tile(page, 'hum')).not.toContainText('%');
});

test('tiles are reordered, hidden, and deleted with undo', async ({ app, page, board, fingers }) => {
  await app.openConnected('/readings', board);
  board.print('a=1,b=2,c=3');
  await app.button('Edit tiles').click();
  await app.button('Hide c').click();
  await app.button('Delete b').click();
  await expect(page.getByTestId('tile-key')).toHaveText(['a', 'c']);
  await app.button('Undo').click();
  await app.button('Reorder b').click({ trial: true });
  const finger = await fingers.down(app.button('Reorder a'));
  await finger.moveBy(0, 70, 20);
  await expect
    .poll(
      async () =>
        (await app.button('Reorder b').boundingBox()).y <
        (await app.button('Reorder a').boundingBox()).y - 40,
    )
    .toBe(true);
  await finger.lift();
  await app.button('Done').click();
  board.print('c=4,a=5');
  await expect(tile(page, 'a')).toContainText('5');
  await expectTiles(page, ['b', 'a']);

  await page.reload();
  await app.button('Edit tiles').click();
  await app.button('Show c').click();
  await app.button('Done').click();
  await expectTiles(page, ['b', 'a', 'c']);
});

test('keys past the limit are ignored, and the screen says so', async ({ app, page, board }) => {
  await app.openConnected('/readings', board);
  board.print(Array.from({ length: 60 }, (_, index) => `k${index}=1`).join('\n'));
  await expect(page.getByText('The limit of 48 tiles is reached')).toBeVisible();
  await expect(page.getByTestId(/^reading-/)).toHaveCount(48);
  await expect(app.button('Add tile')).toBeDisabled();
});

test('an HTTP board is offered a poll command until it gives a reading', async ({ app, page, board }) => {
  board.sketch.options.onCommand = (command) => (command === 'READ' ? 'temp=23.4' : undefined);
  await app.openConnected('/readings', board, {}, { protocol: 'http' });
  await app.button('Set poll command').click();
  await app.button('Save').click();
  await expect(app.sheet.getByRole('alert')).toHaveText('Enter a command.');
  await app.field('Poll command').fill('READ');
  await app.field('Poll every (ms)').fill('250');
  await app.button('Save').click();
  await expect(tile(page, 'temp')).toContainText('23.4');
  await expect(app.button('Set poll command')).toBeHidden();
  expect((await app.stored('devices')).items[0].poll).toEqual({ command: 'READ', intervalMs: 250 });
});
