import { AxeBuilder } from '@axe-core/playwright';
import { expect, expectReceived, test } from './fixtures';

const received = (page) => page.getByTestId('terminal-rx');
const line = (page, number) => page.getByText(`line ${number}`, { exact: true });

function printLines(board, from, to) {
  board.print(Array.from({ length: to - from + 1 }, (_, index) => `line ${from + index}`).join('\n'));
}

async function send(app, command) {
  await app.field('Command').fill(command);
  await app.field('Command').press('Enter');
}

async function scrollBy(page, distance) {
  await page.getByTestId('terminal-log').hover();
  await page.mouse.wheel(0, distance);
}

test('a command and its answer are logged in order, and outlive a restart', async ({ app, page, board }) => {
  board.sketch.options.onCommand = () => 'pong';
  await app.openConnected('/terminal', board);
  await expect(page.getByText('Nothing sent or received yet')).toBeVisible();
  await send(app, 'ping');
  const log = /^\d+:\d\d:\d\d\s[AP]Mtxping\d+:\d\d:\d\d\s[AP]Mrxpong$/;
  await expect(page.getByTestId('terminal-log')).toHaveText(log);
  await expect(app.field('Command')).toBeFocused();
  await expect(app.field('Command')).toBeEmpty();
  expect((await new AxeBuilder({ page }).include('main').analyze()).violations).toEqual([]);
  await expect.poll(async () => (await app.stored('terminal'))?.lines.length).toBe(2);
  await page.reload();
  await expect(page.getByTestId('terminal-log')).toHaveText(log);
});

test('the line ending starts from the setting, and leaves it as it is', async ({ app, page, board }) => {
  await app.openConnected('/terminal', board, { settings: { lineEnding: 'crlf' } });
  await send(app, 'a');
  for (const name of ['None', '\\n']) {
    await page.getByRole('radio', { name, exact: true }).click();
    await send(app, 'a');
  }
  await expect.poll(() => board.messages).toEqual(['a\r\n', 'a', 'a\n']);
  expect((await app.stored('settings')).lineEnding).toBe('crlf');
});

test('a command that is refused or fails stays in the field', async ({ app, page, board }) => {
  await app.openConnected('/terminal', board, {}, { protocol: 'http' });
  await expect(page.getByText('HTTP sends no line ending.')).toBeVisible();
  await send(app, 'grün');
  await expect(page.getByRole('alert')).toContainText('“ü”');
  await expect(app.field('Command')).toHaveValue('grün');

  board.intercept = (_, response) => Boolean(response.writeHead(500).end());
  await send(app, 'green');
  await expect(app.toast).toContainText('green');
  await expect(app.field('Command')).toHaveValue('green');
});

test('without a connection only sending is greyed out', async ({ app }) => {
  await app.open('/terminal', { terminal: { lines: [{ id: 1, dir: 'rx', text: 'old', at: 0 }] } });
  await send(app, 'F');
  await expect(app.toast).toBeVisible();
  await expect(app.field('Command')).toHaveValue('F');
  await expect(app.button('Send')).toBeDisabled();
  await expect(app.button('Copy')).toBeEnabled();
  await expect(app.button('Clear')).toBeEnabled();
});

test('control bytes are spelled out, on screen and in the copy', async ({ app, page, board, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.openConnected('/terminal', board);
  board.print('\x1b[0mready\tnow\x07\n<b>bold</b>\u202e');
  await expect(received(page)).toHaveText(['\\x1B[0mready\\tnow\\x07', '<b>bold</b>\\u202E']);
  await app.button('Copy').click();
  await expect(app.toast).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'M rx \\x1B[0mready\\tnow\\x07\n',
  );
});

test('Clear empties the log, and Undo puts it back before newer lines', async ({ app, page, board }) => {
  await app.openConnected('/terminal', board);
  printLines(board, 1, 2);
  await app.button('Clear').click();
  await expect(received(page)).toHaveCount(0);
  printLines(board, 3, 3);
  await app.button('Undo').click();
  await expect(received(page)).toHaveText(['line 1', 'line 2', 'line 3']);
});

test('the log follows new lines, and keeps the last 500', async ({ app, page, board }) => {
  await app.openConnected('/terminal', board);
  for (const last of [300, 600]) {
    printLines(board, last - 299, last);
    await expect(line(page, last)).toBeInViewport();
  }
  await scrollBy(page, -300);
  await expect(received(page)).toHaveCount(500);
  await expect(received(page).first()).toHaveText('line 101');
});

test('what a reader has scrolled to holds still while the log rolls over', async ({ app, page, board }) => {
  await app.openConnected('/terminal', board);
  printLines(board, 1, 500);
  await expect(line(page, 500)).toBeInViewport();
  const { y } = await line(page, 480).boundingBox();
  await scrollBy(page, -300);
  await expect(received(page)).toHaveCount(500);
  printLines(board, 501, 1200);
  await expect(app.button('700 new lines')).toBeVisible();
  expect((await line(page, 480).boundingBox()).y).toBe(y + 300);
  await app.button('700 new lines').click();
  await expect(line(page, 1200)).toBeInViewport();
});

test('scrolling back down follows again, and so does sending', async ({ app, page, board, fingers }) => {
  await app.openConnected('/terminal', board);
  printLines(board, 1, 100);
  await expect(line(page, 100)).toBeInViewport();
  const finger = await fingers.down(page.getByTestId('terminal-log'));
  await finger.moveBy(0, 120);
  await expect(app.button('Latest lines')).toBeVisible();
  printLines(board, 101, 101);
  await expect(app.button('1 new line')).toBeVisible();
  await finger.moveBy(0, -200);
  await finger.lift();
  await expect(line(page, 101)).toBeInViewport();

  await scrollBy(page, -300);
  await expect(app.button('Latest lines')).toBeVisible();
  await send(app, 'status');
  await expectReceived(board, ['status']);
  await expect(page.getByTestId('terminal-tx')).toBeInViewport();
});

test('log lines wrap, and do not mirror in Arabic', async ({ app, page }) => {
  const lines = ['حرارة=23!', 'x'.repeat(200)].map((text, id) => ({ id, dir: 'rx', text, at: 0 }));
  await app.open('/terminal', { settings: { language: 'ar' }, terminal: { lines } });
  await expect(received(page).first()).toHaveCSS('direction', 'ltr');
  const time = await received(page).last().locator('xpath=../*[1]').boundingBox();
  const text = await received(page).last().boundingBox();
  expect(time.x).toBeLessThan(text.x);
  expect(text.x + text.width).toBeLessThan(page.viewportSize().width);
});
