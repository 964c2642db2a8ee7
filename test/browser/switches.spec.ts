import { dragDown } from './runHelpers';
import { expect, expectReceived, test } from './fixtures';

const item = (label, changes = {}) => ({
  id: label,
  label,
  onCmd: `${label}:on`,
  offCmd: `${label}:off`,
  readingKey: '',
  state: false,
  ...changes,
});
const stored = (...items) => ({ switches: { items } });
const row = (page, name) => page.getByRole('switch', { name, exact: true });
const savedLabels = async (app) => (await app.stored('switches')).items.map(({ label }) => label);

async function fill(app, fields) {
  for (const [name, value] of Object.entries(fields)) await app.field(name).fill(value);
}

test('acceptance 3: a new switch sends 1, as the Terminal shows', async ({ app, page }) => {
  await app.open('/switches');
  await expect(page.getByText('No switches yet')).toBeVisible();
  await app.button('Add switch').click();
  await fill(app, { Label: 'Lamp', 'On command': '1', 'Off command': '0' });
  await app.button('Save').click();
  await expect(row(page, 'Lamp')).toBeDisabled();
  await expect(app.button('All off')).toBeDisabled();

  await app.button('Connect').click();
  await page.getByTestId('scan-results').getByRole('button', { name: 'HM-10' }).click();
  await app.sheet.getByRole('button', { name: 'Save', exact: true }).click();
  await row(page, 'Lamp').click();
  await expect(row(page, 'Lamp')).toBeChecked();
  await app.goBack();
  await app.button('Terminal').click();
  await expect(page.getByTestId('terminal-tx')).toHaveText(['1']);
});

test('a state survives a restart, and neither opening nor reconnecting sends it', async ({
  app,
  page,
  board,
}) => {
  await app.openConnected('/switches', board, stored(item('Lamp')));
  await row(page, 'Lamp').click();
  await expect(page.getByText('1 of 1 on')).toBeVisible();
  await page.reload();
  await app.expectState('connected');
  board.dropLink();
  await app.expectState('reconnecting');
  await app.expectState('connected');
  await expect(row(page, 'Lamp')).toBeChecked();
  await row(page, 'Lamp').click();
  await expectReceived(board, ['Lamp:on', 'Lamp:off']);
});

test('a switch whose write fails flips back and says so', async ({ app, page, board }) => {
  let refuse;
  board.intercept = (command, response) => {
    if (command) refuse = () => response.writeHead(500).end();
    return Boolean(command);
  };
  await app.openConnected('/switches', board, stored(item('Lamp')), { protocol: 'http' });
  await row(page, 'Lamp').click();
  await expect(row(page, 'Lamp')).toBeChecked();
  await expect.poll(() => refuse).toBeDefined();
  refuse();
  await expect(page.getByText('Could not switch “Lamp”')).toBeVisible();
  await expect(row(page, 'Lamp')).not.toBeChecked();
  expect((await app.stored('switches')).items[0].state).toBe(false);
});

test('All off sends every off command in order', async ({ app, page, board }) => {
  await app.openConnected('/switches', board, stored(item('Lamp', { state: true }), item('Fan')));
  await app.button('All off').click();
  await expectReceived(board, ['Lamp:off', 'Fan:off']);
  await expect(page.getByText('0 of 2 on')).toBeVisible();
});

test('a switch follows its reading, and sends nothing for it', async ({ app, page, board }) => {
  await app.openConnected('/switches', board, stored(item('Porch')));
  await app.button('Edit').click();
  await app.button('Edit Porch').click();
  await fill(app, { 'Reading to follow (optional)': ' Lamp= ' });
  await app.button('Save').click();
  await app.button('Done').click();
  await expect(row(page, 'Porch')).toContainText('Not confirmed yet');
  board.print('lamp=1');
  await expect(row(page, 'Porch')).toBeChecked();
  await expect(row(page, 'Porch')).toContainText('Confirmed by the board');

  await row(page, 'Porch').click();
  await expectReceived(board, ['Porch:off']);
  await expect(row(page, 'Porch')).not.toBeChecked();
  board.print('LAMP: 1');
  await expect(row(page, 'Porch')).toBeChecked();
});

test('the form names what is wrong, keeps what was typed, and tries a command', async ({
  app,
  page,
  board,
}) => {
  await app.openConnected('/switches', board, stored(item('Lamp', { state: true })));
  await app.button('Edit').click();
  await app.button('Edit Lamp').click();
  await fill(app, { Label: ' ', 'On command': 'grün' });
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Fill this in.', /has no “ü”/]);
  await expect(app.field('On command')).toHaveValue('grün');
  await fill(app, { Label: 'Desk', 'On command': 'G' });
  await app.button('Try: On command').click();
  await expectReceived(board, ['G']);
  await app.button('Save').click();
  await expect
    .poll(() => app.stored('switches'))
    .toEqual({ items: [item('Lamp', { label: 'Desk', onCmd: 'G', state: true })] });
});

test('a deleted switch comes back in its place with Undo', async ({ app }) => {
  await app.open('/switches', stored(item('Lamp'), item('Fan'), item('Pump')));
  await app.button('Edit').click();
  await app.button('Delete Fan').click();
  await expect.poll(() => savedLabels(app)).toEqual(['Lamp', 'Pump']);
  await app.button('Undo').click();
  await expect.poll(() => savedLabels(app)).toEqual(['Lamp', 'Fan', 'Pump']);
});

test('dragging a handle reorders the switches', async ({ app, fingers }) => {
  await app.open('/switches', stored(item('Lamp'), item('Fan')));
  await app.button('Edit').click();
  await dragDown(fingers, app.button('Reorder Lamp'), app.button('Reorder Fan'));
  await expect.poll(() => savedLabels(app)).toEqual(['Fan', 'Lamp']);
});

test('the 51st switch is refused before anything is typed', async ({ app }) => {
  await app.open('/switches', stored(...Array.from({ length: 50 }, (_, index) => item(`R${index}`))));
  await app.button('Add switch').click();
  await expect(app.toast).toContainText('The limit is 50 switches.');
  await expect(app.sheet).toBeHidden();
});
