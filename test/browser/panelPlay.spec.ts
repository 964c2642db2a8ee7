import { PANEL_ROUTE, storedPanel, widgets } from '../support/panels';
import { expect, expectReceived, test } from './fixtures';

const expectLast = (board, line) => expect.poll(() => board.received.at(-1)).toBe(line);

test('a button sends on touch, and on lift only if it has a release command', async ({
  app,
  board,
  fingers,
}) => {
  const stored = storedPanel(widgets.button('Bell', { cmd: 'b', releaseCmd: '' }), widgets.button('Horn'));
  await app.openConnected(PANEL_ROUTE, board, stored);
  await app.button('Bell').tap();
  const finger = await fingers.down(app.button('Horn'));
  await expectReceived(board, ['b', 'H1']);
  await finger.lift();
  await expectReceived(board, ['b', 'H1', 'H0']);
});

test('a joystick fills in its range, and ends at that range’s rest', async ({ app, board, fingers }) => {
  const stored = storedPanel(widgets.joystick('Aim', { range: { min: 0, max: 180 } }));
  await app.openConnected(PANEL_ROUTE, board, stored);
  const finger = await fingers.down(app.field('Aim'));
  await finger.moveBy(0, -120);
  await expectLast(board, 'J:90,180');
  await finger.lift();
  await expectLast(board, 'J:90,90');
});

const INTERRUPTIONS = {
  'the touches are cancelled': ({ fingers }) => fingers.cancel(),
  'the app leaves the foreground': ({ app }) => app.setActive(false),
  'Edit mode opens': ({ page }) => page.getByRole('tab', { name: 'Edit' }).dispatchEvent('click'),
  'the screen is left': ({ app }) => app.button('Previous screen').dispatchEvent('click'),
};

for (const [cause, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`a held button and joystick both let go when ${cause}`, async ({ app, page, board, fingers }) => {
    await app.openConnected(
      PANEL_ROUTE,
      board,
      storedPanel(widgets.joystick('Drive'), widgets.button('Horn')),
    );
    await (await fingers.down(app.field('Drive'))).moveBy(0, -120);
    await expectLast(board, 'J:0,100');
    await fingers.down(app.button('Horn'));
    await expectLast(board, 'H1');
    const sentBefore = board.received.length;
    await interrupt({ app, page, fingers });
    await expect.poll(() => board.received.slice(sentBefore).sort()).toEqual(['H0', 'J:0,0']);
  });
}

test('a slider sends its last value, and stands there after a restart', async ({
  app,
  page,
  board,
  fingers,
}) => {
  const stored = storedPanel(widgets.slider('Boom', { range: { min: 10, max: 170 } }));
  await app.openConnected(PANEL_ROUTE, board, stored);
  const slider = page.getByRole('slider', { name: 'Boom' });
  await expect(slider).toHaveAttribute('aria-valuenow', '10');
  const finger = await fingers.down(slider);
  await finger.moveBy(170, 0);
  await finger.lift();
  await expectLast(board, 'V:170');
  await expect.poll(() => app.stored('panels')).toMatchObject({ items: [{ widgets: [{ value: 170 }] }] });
  await page.reload();
  await expect(slider).toHaveAttribute('aria-valuenow', '170');
});

test('a switch keeps its new state only if the write went through', async ({ app, page, board }) => {
  await app.openConnected(PANEL_ROUTE, board, storedPanel(widgets.switch('Lamp')), { protocol: 'http' });
  const lamp = page.getByRole('switch', { name: 'Lamp' });
  await lamp.click();
  await expectReceived(board, ['L1']);
  await page.route(/c=L0/, (route) => route.abort());
  await lamp.click();
  await expect(app.toast).toContainText('L0');
  await expect(lamp).toBeChecked();
  await page.reload();
  await expect(lamp).toBeChecked();
});

test('a label shows its reading, or without a sensor key is a heading', async ({ app, page, board }) => {
  const stored = storedPanel(widgets.label('Engine', { sensorKey: undefined }), widgets.label('Heat'));
  await app.openConnected(PANEL_ROUTE, board, stored);
  await expect(page.getByRole('heading', { name: 'Engine' })).toBeVisible();
  await expect(page.getByTestId('widget')).toContainText('Waiting for data…');
  board.print('Temp=23.4');
  await expect(page.getByTestId('widget')).toHaveText('Heat23.4°C');
});

test('without a connection, whatever sends is greyed out', async ({ app }) => {
  const senders = ['button', 'switch', 'slider', 'joystick'];
  await app.open(PANEL_ROUTE, storedPanel(...senders.map((type) => widgets[type](type))));
  for (const label of senders) await expect(app.field(label)).toHaveAttribute('aria-disabled', 'true');
});

test('a panel full of buttons scrolls by a label, and sends nothing', async ({
  app,
  page,
  board,
  fingers,
}) => {
  const buttons = Array.from({ length: 16 }, (_, index) =>
    widgets.button(`Key ${index}`, { cmd: `K${index}` }),
  );
  await app.openConnected(PANEL_ROUTE, board, storedPanel(...buttons));
  await expect(app.button('Key 15')).not.toBeInViewport();
  const finger = await fingers.down(page.getByText('Key 8'));
  await finger.moveBy(0, -500, 12);
  await finger.lift();
  await expect(app.button('Key 15')).toBeInViewport();
  await app.button('Key 15').tap();
  await expectReceived(board, ['K15', 'H0']);
});
