import { expect, expectReceived, test } from './fixtures';

const EFFECTS = ['Blink', 'Fade', 'Rainbow', 'Chase', 'Static'];

const wheel = (page) => page.getByRole('slider', { name: 'Colour wheel' });
const choice = (page, name) => page.getByRole('radio', { name, exact: true });
const power = (page) => page.getByRole('switch', { name: 'Power' });
const light = (changes) => ({ colour: '#FFFFFF', effect: 'static', isOn: true, brightness: 255, ...changes });

/** A share of the wheel's box, from degrees clockwise and a share of its radius. */
function onWheel(degrees, distance) {
  const radians = (degrees * Math.PI) / 180;
  return { x: 0.5 + (Math.sin(radians) * distance) / 2, y: 0.5 - (Math.cos(radians) * distance) / 2 };
}

test('a finger that is a little off still hits pure red, green, blue and white', async ({
  app,
  page,
  board,
  fingers,
}) => {
  await app.openConnected('/lights', board);
  const sent = [];
  for (const [degrees, distance, line] of [
    [-4, 0.82, 'C:255,0,0'],
    [124, 0.88, 'C:0,255,0'],
    [237, 0.95, 'C:0,0,255'],
    [70, 0.08, 'C:255,255,255'],
  ]) {
    const finger = await fingers.down(wheel(page), onWheel(degrees, distance));
    await finger.lift();
    sent.push(line);
    await expectReceived(board, sent);
  }
});

test('a drag sends as it goes, the swatch follows it, and the screen stays put', async ({
  app,
  page,
  board,
  fingers,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.openConnected('/lights', board);
  const box = await wheel(page).boundingBox();
  const finger = await fingers.down(wheel(page), onWheel(180, 0.85));
  await expect(page.getByTestId('swatch')).toHaveCSS('background-color', 'rgb(0, 255, 255)');
  await finger.moveBy(0, -box.height, 20);
  await expect(page.getByTestId('swatch')).toHaveCSS('background-color', 'rgb(255, 0, 0)');
  await expect.poll(() => board.received.at(-1)).toBe('C:255,0,0');
  await finger.lift();
  await expect(choice(page, 'Red')).toBeChecked();
  expect(await wheel(page).boundingBox()).toEqual(box);
});

test('hex and RGB follow each other, and only the finished colour is sent', async ({ app, page, board }) => {
  await app.openConnected('/lights', board);
  await app.button('Exact colour: #FFFFFF').click();
  await app.field('Hex').fill('orange');
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toContainText('six hex digits');
  await app.field('Hex').fill('');
  await app.field('Hex').pressSequentially('ff8800');
  await expect(app.field('Green')).toHaveValue('136');
  await app.field('Blue').fill('256');
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toContainText('from 0 to 255');
  await app.field('Blue').fill('16');
  await expect(app.field('Hex')).toHaveValue('#FF8810');
  await app.button('Save').click();
  await expect(app.button('Exact colour: #FF8810')).toBeVisible();
  await expectReceived(board, ['C:255,136,16']);
});

test('each effect sends its name', async ({ app, page, board }) => {
  await app.openConnected('/lights', board);
  for (const name of EFFECTS) {
    await choice(page, name).click();
    await expect(choice(page, name)).toBeChecked();
  }
  await expectReceived(board, ['E:blink', 'E:fade', 'E:rainbow', 'E:chase', 'E:static']);
});

for (const [reducedMotion, moving] of Object.entries({ 'no-preference': EFFECTS.slice(0, 4), reduce: [] })) {
  test(`with motion set to ${reducedMotion}, ${moving.length} previews move`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    await app.open('/lights');
    const looks = new Map(EFFECTS.map((name) => [name, new Set()]));
    for (let step = 0; step < 12; step += 1) {
      await page.clock.runFor(170);
      for (const name of EFFECTS) looks.get(name).add(await choice(page, name).innerHTML());
    }
    expect(EFFECTS.filter((name) => looks.get(name).size > 1)).toEqual(moving);
  });
}

test('the wheel turns without a finger', async ({ app, page, board }) => {
  await app.openConnected('/lights', board);
  await wheel(page).press('PageUp');
  await expectReceived(board, ['C:255,77,0']);
  await expect(wheel(page)).toHaveAttribute('aria-valuetext', 'Hue 18°, saturation 100%');
});

test('off is brightness 0, and on or a new colour returns to the last brightness', async ({
  app,
  page,
  board,
  fingers,
}) => {
  await app.openConnected('/lights', board, { lights: { light: light({ brightness: 100 }) } });
  await app.button('Increase Brightness').click();
  await expectReceived(board, ['I:101']);
  await power(page).click();
  await expect(app.field('Brightness, exact value')).toHaveValue('0');
  await power(page).click();
  await power(page).click();
  await (await fingers.down(wheel(page), onWheel(0, 0.85))).lift();
  await expect(power(page)).toBeChecked();
  await expectReceived(board, ['I:101', 'I:0', 'I:101', 'I:0', 'C:255,0,0', 'I:101']);
});

test('the light and its favourites survive a restart, which sends nothing', async ({ app, page, board }) => {
  await app.openConnected('/lights', board, { lights: { light: light({ colour: '#FF8800' }) } });
  await app.button('Add this colour to favourites').click();
  await choice(page, 'Blue').click();
  await choice(page, 'Fade').click();
  await expectReceived(board, ['C:0,0,255', 'E:fade']);
  await page.reload();
  await expect(choice(page, 'Blue')).toBeChecked();
  await expect(choice(page, 'Fade')).toBeChecked();
  await choice(page, '#FF8800').click();
  await expectReceived(board, ['C:0,0,255', 'E:fade', 'C:255,136,0']);
});

test('without a board sending is greyed out, and favourites can still be edited', async ({ app, page }) => {
  const favourites = Array.from({ length: 20 }, (_, index) => ({ id: `#FF00${10 + index}` }));
  await app.open('/lights', { lights: { light: light({ colour: '#123456' }), favourites } });
  for (const control of [wheel(page), power(page), choice(page, 'Red'), choice(page, 'Fade')])
    await expect(control).toBeDisabled();
  await app.button('Add this colour to favourites').click();
  await expect(app.toast).toContainText('The limit is 20 favourites.');
  await app.button('Edit favourites').click();
  await app.button('Delete #FF0010').click();
  await expect(app.button('Delete #FF0010')).toBeHidden();
  await app.button('Undo').click();
  await expect(app.button('Delete #FF0010')).toBeVisible();
  expect((await app.stored('lights')).favourites).toEqual(favourites);
});

test('an effect that the board refuses is not shown as chosen', async ({ app, page, board }) => {
  board.intercept = (command, response) => Boolean(command && response.writeHead(500).end());
  await app.openConnected('/lights', board, {}, { protocol: 'http' });
  await choice(page, 'Chase').click();
  await expect(app.toast).toContainText('E:chase');
  await expect(choice(page, 'Static')).toBeChecked();
});

test('the user’s own colour command and range are used', async ({ app, page, board }) => {
  const own = {
    controlId: 'lights',
    button: 'colour',
    command: 'grb {g} {r} {b}',
    range: { min: 0, max: 1023 },
  };
  await app.openConnected('/lights', board, { controlMaps: { overrides: [own] } });
  await choice(page, 'Red').click();
  await expectReceived(board, ['grb 0 1023 0']);
});
