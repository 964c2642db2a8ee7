import { expect, expectReceived, test } from './fixtures';
import { expectLast, ownBindings, slider } from './motion';

const row = (app, name) => app.sheet.getByRole('button', { name: new RegExp(`^${name}`) }).first();

async function edit(app, part, fields = {}) {
  await app.button('Commands').click();
  await row(app, part).click();
  for (const [name, text] of Object.entries(fields)) await app.field(name).fill(text);
}

async function saveAndClose(app) {
  await app.button('Save').click();
  await expect(app.button('Save')).toBeHidden();
  await app.button('Close').click();
}

test('an edited command is sent, also after a restart, until it is reset', async ({ app, page, board }) => {
  await app.openConnected('/car', board);
  await edit(app, 'Forward', { Command: ' go “1” ' });
  await expect(app.field('Command')).toHaveAttribute('autocorrect', 'off');
  await expect(app.field('Command')).toHaveAttribute('autocapitalize', 'none');
  await saveAndClose(app);
  await page.reload();
  await app.button('Forward').tap();
  await expectReceived(board, ['go "1"', 'S']);

  await edit(app, 'Forward');
  await app.button('Reset').click();
  await saveAndClose(app);
  await app.button('Forward').tap();
  await expectReceived(board, ['go "1"', 'S', 'F', 'S']);
  expect(await app.stored('controlMaps')).toEqual({ overrides: [] });
});

test('with a speed of 0 to 9 the slider shows what it sends', async ({ app, page, board }) => {
  await app.openConnected('/car', board);
  await edit(app, 'Speed', { Command: '{v}', Maximum: '9' });
  await saveAndClose(app);
  await expect(slider(page, 'Speed')).toHaveAttribute('aria-valuemax', '9');
  await app.button('Increase Speed').click();
  await expect(app.field('Speed, exact value')).toHaveValue('8');
  await expectReceived(board, ['8']);
});

test('a button can repeat while held and send a line on release', async ({ app, page, board, fingers }) => {
  await app.openConnected('/gamepad', board);
  await edit(app, 'Button A', { 'On release': '0' });
  await page.getByRole('switch', { name: 'Repeat while held' }).click();
  await app.field('Interval (ms)').fill('0');
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 50 to 5000.');
  await app.field('Interval (ms)').fill('60');
  await saveAndClose(app);
  const finger = await fingers.down(app.button('A'));
  await expect.poll(() => board.received.length).toBeGreaterThan(2);
  await finger.lift();
  await expect.poll(() => board.received.join('')).toMatch(/^a{3,}0$/);
});

test('bad input gets a message at its field, and is neither tried nor saved', async ({
  app,
  page,
  board,
}) => {
  await app.openConnected('/car', board);
  await edit(app, 'Speed', { Command: 'V:{speed}' });
  await app.button('Try').click();
  await expect(page.getByRole('alert')).toHaveText('{speed} stands for nothing here. Use {v}.');
  await app.field('Command').fill('V:{v}');
  await expect(page.getByRole('alert')).toBeHidden();
  await app.field('Minimum').fill('300');
  await app.button('Save').click();
  await expect(app.field('Minimum')).toHaveAttribute('aria-invalid', 'true');
  expect(await app.stored('controlMaps')).toBeUndefined();
  expect(board.received).toEqual([]);
});

const CLAW = { id: 'servo1', name: 'Claw', limits: { min: 10, max: 40 }, angle: 25 };
for (const [route, part, lines] of [
  ['/car', 'Left', ['L', 'S']],
  ['/gamepad', 'Right stick', ['JR:0,50', 'JR:0,0']],
  ['/motor', 'Speed', ['V:128', 'V:0']],
  ['/motor', 'Servo 1', ['S1:25']],
  ['/arm', 'Joint angles', ['A:10,20,30,40,50,60']],
  ['/lights', 'Colour', ['C:255,128,0']],
]) {
  test(`trying ${part} on ${route} sends the lines that it shows`, async ({ app, page, board }) => {
    await app.openConnected(route, board, {
      motor: { servos: [CLAW] },
      armPosition: { angles: [10, 20, 30, 40, 50, 60] },
    });
    await edit(app, part);
    for (const line of lines) await expect(page.getByTestId('trial-lines')).toContainText(line);
    await app.button('Try').click();
    await expectReceived(board, lines);
  });
}

test('an unsaved command is tried as typed, and ended by the user’s own stop', async ({ app, board }) => {
  await app.openConnected('/car', board, ownBindings('car', { stop: { command: 'halt' } }));
  await edit(app, 'Forward', { Command: 'w' });
  await app.button('Try').click();
  await expectReceived(board, ['w', 'halt']);
});

test('Reset all can be undone', async ({ app, board }) => {
  await app.openConnected(
    '/car',
    board,
    ownBindings('car', { stop: { command: 'halt' }, left: { command: 'port' } }),
  );
  await app.button('Commands').click();
  await expect(app.sheet.getByText('edited')).toHaveCount(2);
  await app.button('Reset all').click();
  await expect(app.sheet.getByText('edited')).toHaveCount(0);
  await app.button('Undo').click();
  await app.button('Close').click();
  await app.button('Stop').tap();
  await expectLast(board, 'halt');
});
