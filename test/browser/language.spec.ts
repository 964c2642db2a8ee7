import { readTexts } from '../support/catalogues';
import { sequence } from '../support/runData';
import { expect, expectReceived, test } from './fixtures';

const [de, fr, ar, en] = ['de', 'fr', 'ar', 'en'].map(readTexts);

function setPhoneLanguages(languages) {
  Object.defineProperty(navigator, 'languages', { value: languages, configurable: true });
  window.dispatchEvent(new Event('languagechange'));
}

test('System takes the first supported language in the list', async ({ app, page }) => {
  await page.addInitScript(setPhoneLanguages, ['nl-BE', 'fr-BE', 'de-DE']);
  await app.open('/');
  await expect(app.button(fr['switches.title'])).toBeVisible();
});

test('a change of the phone’s language keeps the screen, the connection and a held pad', async ({
  app,
  page,
  board,
  fingers,
}) => {
  await app.openConnected('/car', board);
  const finger = await fingers.down(app.button('Forward'));
  await expectReceived(board, ['F']);
  await page.evaluate(setPhoneLanguages, ['ar-EG']);
  await expect(app.button(ar['commands.parts.forward'])).toBeEnabled();
  expect(board.received).toEqual(['F']);
  await finger.lift();
  await expectReceived(board, ['F', 'S']);
  expect(board.requests.filter(({ headers }) => headers.upgrade)).toHaveLength(1);
});

test('an error on show changes language, and what was typed stays', async ({ app, page }) => {
  await app.open('/devices');
  await page.getByRole('tab', { name: 'Wi-Fi' }).click();
  await app.field('Host').fill('999.1.1.1');
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText(en['devices.host.notIPv4']);
  await page.evaluate(setPhoneLanguages, ['de-AT']);
  await expect(page.getByRole('alert')).toHaveText(de['devices.host.notIPv4']);
  await expect(app.field(de['devices.form.host'])).toHaveValue('999.1.1.1');
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-EG' });
  const xOf = async (locator) => (await locator.boundingBox()).x;

  test('the layout mirrors, but Left stays on the left and sends L', async ({ app, page, board }) => {
    await app.openConnected('/car', board);
    expect(await xOf(app.button(ar['common.goBack']))).toBeGreaterThan(page.viewportSize().width / 2);
    const [left, right] = [app.button(ar['commands.parts.left']), app.button(ar['commands.parts.right'])];
    expect(await xOf(left)).toBeLessThan(await xOf(right));
    await left.tap();
    await expectReceived(board, ['L', 'S']);
  });

  test('a number is typed and shown in Arabic-Indic digits, and sent in ASCII', async ({
    app,
    page,
    board,
  }) => {
    await app.openConnected('/car', board);
    await page.getByRole('textbox').fill('١٢٨');
    await page.keyboard.press('Enter');
    await expectReceived(board, ['V:128']);
    await expect(page.getByRole('textbox')).toHaveValue('١٢٨');
  });

  test('a stick pushed right is still positive', async ({ app, page, board, fingers }) => {
    await app.openConnected('/gamepad', board);
    expect(await xOf(page.getByTestId('stick-left'))).toBeLessThan(
      await xOf(page.getByTestId('stick-right')),
    );
    const finger = await fingers.down(page.getByTestId('stick-left'));
    await finger.moveBy(150, 0);
    await expect.poll(() => board.received.at(-1)).toBe('JL:100,0');
  });
});

test('the picker changes the language at once, and a run goes on', async ({ app, page, board }) => {
  await app.openConnected('/', board, {
    sequences: { items: [sequence('Blink', ['1', '0'], 50, { repeat: 0 })] },
  });
  await app.button('Auto run').click();
  await app.button('Run Blink').click();
  await app.goBack();
  await app.goBack();
  await app.button('Settings').click();
  await app.button('Language').click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: de['settings.title'] })).toBeVisible();
  const sentSoFar = board.received.length;
  await expect.poll(() => board.received.length).toBeGreaterThan(sentSoFar + 3);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('acceptance 11: the parts column of a wiring page follows the phone’s language', async ({
    app,
    page,
  }) => {
    await app.open('/');
    await app.button(de['learn.title']).click();
    await page.getByText(de['learn.projects.car.title'], { exact: true }).click();
    await page.getByRole('tab', { name: de['learn.tabs.wiring'] }).click();
    await expect(page.getByTestId('parts-list')).toContainText('Motortreiber');
    await expect(page.getByTestId('parts-list')).not.toContainText(/Motor driver|Resistor|Battery pack/);
  });
});
