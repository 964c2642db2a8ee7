import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const tab = (page, name) => page.getByRole('tab', { name });
const boardChoice = (page, name) => page.getByRole('radio', { name });
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
const diagram = (page) => page.getByRole('img', { name: 'Wiring diagram' });

const TITLES = [
  'Robot car',
  'Relay switches',
  'LED strip',
  'Motor test bench',
  'Six-joint arm',
  'Rover with a turret',
  'Voice traffic light',
  'Weather station',
];

test('each project has steps, wiring and code, with no network', async ({ app, page, context }) => {
  await app.open('/learn');
  await context.setOffline(true);
  for (const title of TITLES) {
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByRole('heading', { name: /^Step \d/ })).toHaveCount(6);
    await tab(page, 'Wiring').click();
    await expect(diagram(page)).toContainText('HM-10');
    await expect(page.getByTestId('parts-list')).toContainText('Board with USB cable');
    await tab(page, 'Code').click();
    await expect(page.getByTestId('sketch')).toContainText('void setup()');
    await app.goBack();
  }
});

test('the chosen board changes steps, diagram, table and code alike, and is remembered', async ({
  app,
  page,
}) => {
  await app.open('/project?id=car');
  await expect(page.getByText('Unplug the wires from D0 and D1')).toBeVisible();
  await boardChoice(page, 'ESP32 Wi-Fi').click();
  await expect(page.getByText('install “WebSockets” by Markus Sattler')).toBeVisible();
  await tab(page, 'Wiring').click();
  await expect(diagram(page)).toContainText('GPIO25');
  await expect(page.getByRole('row', { name: 'IN1' })).toContainText('GPIO25');
  await expect(page.getByTestId('parts-list')).not.toContainText('HM-10');
  await tab(page, 'Code').click();
  await expect(page.getByTestId('sketch')).toContainText('MOTOR_PINS[] = {25, 26, 32, 33}');
  await expect.poll(() => app.stored('learn')).toEqual({ board: 'esp32Wifi' });
  await app.open('/project?id=lights');
  await expect(boardChoice(page, 'ESP32 Wi-Fi')).toBeChecked();
});

test('a project without the remembered board shows the nearest, and keeps the choice', async ({
  app,
  page,
}) => {
  await app.open('/project?id=arm', { learn: { board: 'esp8266' } });
  await expect(boardChoice(page, 'ESP32 Wi-Fi')).toBeChecked();
  await app.open('/project?id=car');
  await expect(boardChoice(page, 'ESP8266')).toBeChecked();
});

test('a tab opens at its top', async ({ app, page }) => {
  await app.open('/project?id=car');
  await page.getByText('swap its motor’s two wires').scrollIntoViewIfNeeded();
  await expect(boardChoice(page, 'Uno')).not.toBeInViewport();
  await tab(page, 'Code').click();
  await expect(boardChoice(page, 'Uno')).toBeInViewport();
});

test('the copy button gives the code that is shown', async ({ app, page }) => {
  await app.open('/project?id=car&tab=code');
  await app.button('Copy code').click();
  await expect(app.toast).toContainText('Copied');
  const linesOf = (text) => text.split('\n').filter(Boolean);
  expect(linesOf(await clipboard(page))).toEqual(linesOf(await page.getByTestId('sketch').innerText()));
});

test.describe('Wi-Fi details', () => {
  test.beforeEach(({ app }) => app.open('/project?id=switches&tab=code', { learn: { board: 'esp8266' } }));

  test('reach the copied code as text, are hidden on screen, and are never stored', async ({ app, page }) => {
    await app.field('Network name').fill('Shed "2"');
    await app.field('Wi-Fi password').fill('hunter2\\";');
    await app.field('Access token').fill(' sesame ');
    await tab(page, 'Steps').click();
    await boardChoice(page, 'ESP32 Wi-Fi').click();
    await tab(page, 'Code').click();
    await app.button('Copy code').click();
    await expect.poll(() => clipboard(page)).toContain(String.raw`WIFI_NAME[] = "Shed \"2\"";`);
    expect(await clipboard(page)).toContain(String.raw`WIFI_PASSWORD[] = "hunter2\\\";";`);
    expect(await clipboard(page)).toContain('ACCESS_TOKEN[] = "sesame";');

    await expect(page.getByTestId('sketch')).not.toContainText(/hunter2|sesame/);
    await page.getByRole('switch', { name: 'Show password and token' }).click();
    await expect(page.getByTestId('sketch')).toContainText('ACCESS_TOKEN[] = "sesame";');
    await expect.poll(() => app.stored('learn')).toEqual({ board: 'esp32Wifi' });
    const traces = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage, location.href]));
    expect(traces).not.toMatch(/hunter2|sesame/);
  });

  test('a random token is new each time, and can be copied alone', async ({ app, page }) => {
    await app.button('Make a random token').click();
    await expect(app.field('Access token')).toHaveValue(/^[0-9a-f]{32}$/);
    const first = await app.field('Access token').inputValue();
    await app.button('Copy token').click();
    await expect.poll(() => clipboard(page)).toBe(first);
    await app.field('Access token').fill('');
    await app.button('Make a random token').click();
    await expect(app.field('Access token')).toHaveValue(new RegExp(`^(?!${first})[0-9a-f]{32}$`));
  });

  test('a token that the app could not send is refused at its field', async ({ app, page }) => {
    await app.field('Access token').fill('Schlüssel');
    await app.button('Copy code').click();
    await expect(page.getByRole('alert')).toContainText('only plain ASCII');
    await expect(app.toast).toHaveCount(0);
  });
});

test('a control leads to its code, and Open control leads back, sending nothing', async ({
  app,
  page,
  board,
}) => {
  await app.openConnected('/car', board);
  await app.button('Board code').click();
  await expect(page.getByTestId('sketch')).toContainText('car project');
  await app.button('Open control').click();
  await expect(page).toHaveURL(/\/car$/);
  expect(board.received).toEqual([]);
});

test('without a board, Open control goes by way of Devices', async ({ app, page }) => {
  await app.open('/project?id=car');
  await app.button('Open control').click();
  await expect(page).toHaveURL(/\/devices\?next=car$/);
});

test('an unknown project says so, and leads to the list', async ({ app, page }) => {
  await app.open('/project?id=__proto__');
  await expect(page.getByText('There is no such project')).toBeVisible();
  await app.button('See all projects').click();
  await expect(page.getByRole('button', { name: 'Robot car' })).toBeVisible();
});

test('axe finds no fault on any tab', async ({ app, page }) => {
  await app.open('/project?id=gamepad', { learn: { board: 'esp32Wifi' } });
  for (const name of ['Steps', 'Wiring', 'Code']) {
    await tab(page, name).click();
    await expect(tab(page, name)).toHaveAttribute('aria-selected', 'true');
    await expect(tab(page, name)).toHaveCSS('opacity', '1');
    const { violations } = await new AxeBuilder({ page }).include('[role=main]').analyze();
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  }
});
