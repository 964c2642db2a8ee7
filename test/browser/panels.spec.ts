import { pointIn } from '../support/fingers';
import { fullSetOfWidgets, PANEL_ROUTE, storedPanel, widgets } from '../support/panels';
import { expect, expectReceived, test } from './fixtures';

const tab = (page, name) => page.getByRole('tab', { name });
const storedWidgets = async (app) => (await app.stored('panels')).items[0].widgets;
const storedLabels = async (app) => (await storedWidgets(app)).map(({ label }) => label);

async function save(app, fields) {
  for (const [name, value] of Object.entries(fields)) await app.field(name).fill(value);
  await app.button('Save').click();
}

async function addWidget({ app, page }, type, fields) {
  await app.button('Add widget').click();
  await page.getByRole('radio', { name: type }).click();
  await save(app, fields);
}

test('a panel of all five widgets is built without sending, and outlives a restart', async ({
  app,
  page,
  board,
}) => {
  await app.openConnected('/', board);
  await page.getByRole('button', { name: 'Add or edit panels' }).click();
  await expect(page.getByText('No panels yet')).toBeVisible();
  await app.button('Add panel').click();
  await save(app, { Name: 'Crane' });
  await addWidget({ app, page }, 'Button', { Label: 'Horn', Command: 'H1', 'Release command': 'H0' });
  await addWidget({ app, page }, 'Switch', { Label: 'Lamp', 'On command': '1', 'Off command': '0' });
  await addWidget({ app, page }, 'Slider', { Label: 'Boom', 'Command template': 'S1:{v}', Maximum: '180' });
  await addWidget({ app, page }, 'Joystick', { Label: 'Drive' });
  await addWidget({ app, page }, 'readout', { Label: 'Heat', 'Sensor key': 'Temp' });
  await expect(page.getByTestId('widget-card')).toHaveCount(5);
  await page.getByText('Horn').tap();

  await page.reload();
  await app.expectState('connected');
  expect(await storedWidgets(app)).toMatchObject([
    { type: 'button', cmd: 'H1', releaseCmd: 'H0' },
    { type: 'switch', cmd: '1', offCmd: '0' },
    { type: 'slider', cmd: 'S1:{v}', range: { min: 0, max: 180 } },
    { type: 'joystick', cmd: 'JL:{x},{y}', range: { min: -100, max: 100 } },
    { type: 'label', sensorKey: 'temp' },
  ]);
  await page.getByRole('switch', { name: 'Lamp' }).click();
  await expectReceived(board, ['1']);
});

test('a panel is renamed, deleted and brought back, and Home follows', async ({ app, page }) => {
  await app.open('/', storedPanel(widgets.button('Horn')));
  await app.button('Add or edit panels').click();
  await app.button('Rename Crane').click();
  await save(app, { Name: 'Digger' });
  await app.button('Delete Digger').click();
  await expect(page.getByText('No panels yet')).toBeVisible();
  await app.button('Undo').click();
  await app.goBack();
  await app.button('Digger 1 widget').click();
  await expect(app.button('Horn')).toBeDisabled();
});

test('an unknown panel says so, and leads to the list', async ({ app, page }) => {
  await app.open('/panel?id=gone', storedPanel());
  await expect(page.getByText('Panel not found')).toBeVisible();
  await app.button('Show all panels').click();
  await expect(app.button('Rename Crane')).toBeVisible();
});

test('a bad command or range gets a message, and what was typed stays', async ({ app, page }) => {
  await app.open(PANEL_ROUTE, storedPanel(widgets.slider('Boom')));
  await tab(page, 'Edit').click();
  await app.button('Edit Boom').click();
  const sound = { 'Command template': 'B{v}', Minimum: '-100', Maximum: '90' };
  for (const [field, typed, message] of [
    ['Minimum', '90', 'below the maximum'],
    ['Command template', '', 'Enter a command'],
    ['Command template', 'Höhe {v}', '“ö”'],
    ['Command template', `${'x'.repeat(118)}{v}`, 'the limit is 120'],
    ['Command template', `${'x'.repeat(117)}{v}`, 'numbers filled in'],
  ]) {
    await save(app, { ...sound, [field]: typed });
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(app.field(field)).toHaveAttribute('aria-invalid', 'true');
    await expect(app.field(field)).toHaveValue(typed);
  }
  await save(app, sound);
  await expect.poll(() => storedWidgets(app)).toMatchObject([{ cmd: 'B{v}', range: { min: -100, max: 90 } }]);
});

test('changing a new widget’s type keeps what was typed, and closing asks first', async ({ app, page }) => {
  await app.open(PANEL_ROUTE, storedPanel());
  await app.button('Add widget').click();
  await app.field('Label').fill('Pan');
  await page.getByRole('radio', { name: 'Slider' }).click();
  await app.field('Minimum').fill('20');
  await page.getByRole('radio', { name: 'readout' }).click();
  await page.getByRole('radio', { name: 'Joystick' }).click();
  await expect(app.field('Label')).toHaveValue('Pan');
  await expect(app.sheet).toContainText('Letting go sends JL:60,60');
  await app.button('Cancel').click();
  await expect(page.getByRole('alert')).toContainText('Discard your changes?');
});

test('a 31st widget is refused until one is deleted', async ({ app, page }) => {
  await app.open(PANEL_ROUTE, storedPanel(...fullSetOfWidgets()));
  await tab(page, 'Edit').click();
  await app.button('Add widget').click();
  await expect(page.getByRole('alert')).toHaveText('A panel holds at most 30 widgets.');
  await app.button('Delete button 1').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await addWidget({ app, page }, 'Button', { Label: 'Horn', Command: 'H' });
  await expect(app.button('Edit Horn')).toBeInViewport();
  expect(await storedLabels(app)).toHaveLength(30);
});

test.describe('reordering', () => {
  const card = (page, label) =>
    page.getByTestId('widget-card').filter({ has: page.getByText(label, { exact: true }) });
  const handle = (page, label) => card(page, label).getByRole('button').first();

  for (const language of ['en', 'ar']) {
    test(`a dragged widget takes its new place in both modes (${language})`, async ({
      app,
      page,
      fingers,
    }) => {
      const buttons = ['One', 'Two', 'Three', 'Four'].map((label) => widgets.button(label));
      await app.open(PANEL_ROUTE, { ...storedPanel(...buttons), settings: { language } });
      await page.getByRole('tab').last().click();
      await handle(page, 'One').hover();
      const [from, to] = [await pointIn(handle(page, 'One')), await pointIn(handle(page, 'Four'))];
      const finger = await fingers.downAt(from);
      await finger.moveBy(to.x - from.x, to.y - from.y);
      await expect.poll(async () => (await pointIn(handle(page, 'Four'))).x).toBeCloseTo(from.x, 0);
      await finger.lift();
      await expect.poll(() => storedLabels(app)).toEqual(['Two', 'Three', 'Four', 'One']);
      await page.getByRole('tab').first().click();
      const [four, one] = [await pointIn(app.button('Four')), await pointIn(app.button('One'))];
      expect([one.x > four.x, one.y]).toEqual([true, four.y]);
    });
  }

  test('a widget held at the screen’s edge scrolls a long panel along', async ({ app, page, fingers }) => {
    await app.open(PANEL_ROUTE, storedPanel(...fullSetOfWidgets()));
    await tab(page, 'Edit').click();
    await handle(page, 'switch 2').hover();
    const from = await pointIn(handle(page, 'switch 2'));
    const finger = await fingers.downAt(from);
    await finger.moveBy(0, page.viewportSize().height - 60 - from.y);
    await expect(card(page, 'label 30')).toBeInViewport({ ratio: 1, timeout: 30_000 });
    await finger.lift();
    await expect.poll(async () => (await storedLabels(app)).indexOf('switch 2')).toBeGreaterThan(24);
  });
});
