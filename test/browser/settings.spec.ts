import { LANGUAGES } from '../../src/i18n/languages';
import { version } from '../../package.json';
import { PANEL_ROUTE, storedPanel, widgets } from '../support/panels';
import { expect, test } from './fixtures';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const storedKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('pinhelm.')));

/** Makes one of the browser storage's calls fail from now on. */
function breakStorage(method) {
  Storage.prototype[method] = () => {
    throw new Error('The disk failed.');
  };
}

async function deleteAllData(app) {
  await app.button('Delete all data').click();
  await app.button('Delete').click();
}

test('the theme follows the phone until one is chosen, and outlives a restart', async ({ app, page }) => {
  const title = page.getByRole('heading', { name: 'Settings' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open('/settings');
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await expect(title).toHaveCSS('color', 'rgb(250, 250, 250)');
  await radio(page, 'Light').click();
  await expect(title).toHaveCSS('color', 'rgb(9, 9, 11)');
  await page.reload();
  await expect(radio(page, 'Light')).toBeChecked();
});

test('the picker names each language in its own words, and applies one at once', async ({ app, page }) => {
  await app.open('/settings');
  await app.button('Language').click();
  const names = Object.values(LANGUAGES).map(({ name }) => name);
  await expect(app.sheet.getByRole('radio')).toContainText(['System', ...names]);
  await expect(radio(app.sheet, 'System')).toBeChecked();
  await radio(page, 'العربية').click();
  await expect(app.sheet).toBeHidden();
  await expect(page.getByRole('main')).toHaveCSS('direction', 'rtl');
  await expect.poll(() => app.stored('settings')).toMatchObject({ language: 'ar' });
});

test('the line ending applies to the next command', async ({ app, page, board }) => {
  await app.openConnected('/', board, storedPanel(widgets.switch('Lamp')));
  for (const ending of ['\\r\\n', 'None', '\\n']) {
    await app.button('Settings').click();
    await radio(page, ending).click();
    await app.goBack();
    await page.getByRole('button', { name: 'Crane' }).click();
    await page.getByRole('switch', { name: 'Lamp' }).click();
    await app.goBack();
  }
  await expect.poll(() => board.messages).toEqual(['L1\r\n', 'L0', 'L1\n']);
});

test('haptics can be turned off for good', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('switch', { name: 'Haptics', checked: true }).click();
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
});

test('the diagnostics log can be read and copied, and turning it off clears it', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const toggle = page.getByRole('switch', { name: 'Diagnostics' });
  await app.open('/settings');
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await app.goBack();
  await app.button('Devices').click();
  await app.button('Scan').click();
  await page.getByTestId('scan-results').getByRole('button', { name: 'HM-10' }).click();
  await app.button('Save').click();
  await app.goBack();
  await app.button('Settings').click();
  await app.button('Diagnostics log').click();
  await expect(page.getByTestId('diagnostic')).toHaveText(['connected', 'connecting']);
  await app.button('Copy').click();
  await expect(app.toast).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^[\d:.TZ-]+ connecting\n[\d:.TZ-]+ connected$/,
  );
  await toggle.click();
  await toggle.click();
  await app.button('Diagnostics log').click();
  await expect(app.sheet).toContainText('Nothing logged yet');
});

test('acceptance 12: Delete all data asks first, disconnects and empties the app', async ({
  app,
  page,
  board,
}) => {
  const mine = { id: 'mine', name: 'Mine', label: 'Mine', createdAt: '2027-01-01T00:00:00.000Z' };
  await app.openConnected('/', board, {
    ...storedPanel(widgets.switch('Lamp')),
    settings: { theme: 'dark' },
    switches: { items: [{ ...mine, onCmd: '1', offCmd: '0', readingKey: '', state: false }] },
    arm: { poses: [{ ...mine, angles: Array(6).fill(90) }] },
    voice: { phrases: [{ ...mine, phrase: 'Mine', command: 'F' }] },
    readings: { tiles: [{ ...mine, key: 'temp', hidden: false }] },
    sequences: { items: [{ ...mine, steps: [], repeat: 1 }] },
  });
  async function expectInEveryList(visible) {
    for (const name of ['Switches', 'Robot arm', 'Voice', 'Readings', 'Auto run']) {
      await app.button(name).click();
      if (!visible && name !== 'Auto run') await app.button('Continue without connecting').click();
      await expect(page.getByRole('heading', { name }).first()).toBeVisible();
      if (name === 'Robot arm') await page.getByRole('tab', { name: 'Poses' }).click();
      await expect(page.getByText('Mine').first()).toBeVisible({ visible });
      await app.goBack();
    }
  }
  await expectInEveryList(true);
  await page.getByRole('button', { name: 'Crane' }).click();
  await page.getByRole('switch', { name: 'Lamp' }).click();
  await app.goBack();
  await app.button('Settings').click();
  await app.button('Delete all data').click();
  await app.button('Cancel').click();
  expect(await storedKeys(page)).toContain('pinhelm.devices');

  await deleteAllData(app);
  await expect(app.toast).toContainText('All data deleted');
  await expect(radio(page, 'System')).toBeChecked();
  await app.goBack();
  await app.expectState('offline');
  await expect(page.getByRole('button', { name: 'Crane' })).toBeHidden();
  await expectInEveryList(false);
  await app.button('Terminal').click();
  await expect(page.getByRole('heading', { name: 'Terminal' })).toBeVisible();
  await expect(page.getByTestId('terminal-tx')).toHaveCount(0);
  await app.goBack();
  await app.button('Devices').click();
  await expect(page.getByText('No devices yet')).toBeVisible();
  await app.setActive(false);
  await page.reload();
  await expect(page.getByText('No devices yet')).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);
});

test('a pending Undo does not outlive Delete all data', async ({ app, page }) => {
  await app.open('/panels', storedPanel());
  await app.button('Delete Crane').click();
  await expect(app.button('Undo')).toBeVisible();
  await app.goBack();
  await app.button('Settings').dispatchEvent('click');
  await app.button('Delete all data').dispatchEvent('click');
  await app.button('Delete').click();
  await expect(page.getByTestId('toast')).toHaveText([/All data deleted/]);
  expect(await storedKeys(page)).toEqual([]);
});

test('a deletion that fails says so, and the data is still shown', async ({ app, page }) => {
  await app.open('/settings', { settings: { theme: 'dark' } });
  await page.evaluate(breakStorage, 'removeItem');
  await deleteAllData(app);
  await expect(app.toast).toContainText('could not be deleted');
  await expect(radio(page, 'Dark')).toBeChecked();
  await expect(app.button('Delete all data')).toBeEnabled();
});

test('a failed write shows a toast, and the change holds', async ({ app, page }) => {
  await app.open('/settings');
  await page.evaluate(breakStorage, 'setItem');
  await radio(page, 'Dark').click();
  await expect(app.toast).toContainText('Could not save');
  await expect(radio(page, 'Dark')).toBeChecked();
});

test('a failed read shows a toast, and the app goes on with defaults', async ({ app, page }) => {
  await app.open(PANEL_ROUTE, storedPanel());
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'pinhelm.panels') throw new Error('The disk failed.');
      return getItem.call(this, key);
    };
  });
  await page.reload();
  await expect(app.toast).toContainText('could not be read');
  await expect(page.getByText('Panel not found')).toBeVisible();
  expect(await page.evaluate(() => localStorage['pinhelm.panels'])).toContain('Crane');
});

for (const [problem, value] of Object.entries({
  damaged: '{"version":1,"da',
  newer: '{"version":99,"data":{}}',
})) {
  test(`a ${problem} value shows a toast, and is kept`, async ({ app, page }) => {
    await page.addInitScript((text) => localStorage.setItem('pinhelm.settings', text), value);
    await app.open('/settings');
    await expect(app.toast).toContainText(problem);
    await radio(page, 'Dark').click();
    await expect.poll(() => app.stored('settings')).toMatchObject({ theme: 'dark' });
    expect(await page.evaluate(() => Object.values(localStorage))).toContain(value);
  });
}
