import { wifiDevice } from '../support/appDriver';
import { expect, expectReceived, test } from './fixtures';

const TABLE = { 'lamp on': '1', 'lamp off': '0', stop: 'S', forward: 'F' };
const phrases = Object.entries(TABLE).map(([phrase, command]) => ({ id: command, phrase, command }));

const setSpeech = (page, traits) =>
  page.evaluate((changes) => void Object.assign(standIns.speech, changes), traits);
const speech = (page, action, ...words) =>
  page.evaluate(([name, args]) => standIns.speech[name](...args), [action, words]);
const starts = (page) => page.evaluate(() => standIns.speech.starts);
const verdict = (page) => page.getByTestId('verdict');

/** Goes by way of Home, so that the stand-in is set before the screen first looks at it. */
async function openVoice({ app, page, board }, traits = {}, device = {}) {
  await app.openConnected('/', board, { voice: { phrases } }, device);
  await setSpeech(page, traits);
  await app.button('Voice').click();
}

async function listen({ app, page }) {
  await app.button('Microphone').click();
  await expect(page.getByText('Listening…')).toBeVisible();
}

test('acceptance 10: denied permission disables the mic, explains, and recovers on return', async ({
  app,
  page,
  board,
}) => {
  await openVoice({ app, page, board }, { permission: 'denied' });
  await expect(app.button('Microphone')).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('allow access to the microphone');
  await app.button('Open settings').click();
  expect(await page.evaluate(() => standIns.openedSettings)).toEqual(['app']);
  await app.setActive(false);
  await setSpeech(page, { permission: 'granted' });
  await app.setActive(true);
  await expect(page.getByRole('alert')).toBeHidden();
  await listen({ app, page });
});

test('permission is asked for at the first tap, and a refusal disables the mic', async ({
  app,
  page,
  board,
}) => {
  await openVoice({ app, page, board }, { promptAnswer: 'denied' });
  await app.button('Microphone').click();
  await expect(page.getByRole('alert')).toContainText('Microphone access is off');
  await expect(app.button('Microphone')).toBeDisabled();
  expect(await starts(page)).toEqual([]);
});

test('the transcript is live, and only the first final result sends', async ({ app, page, board }) => {
  await openVoice({ app, page, board });
  await listen({ app, page });
  await speech(page, 'hear', 'turn the lamp on');
  await expect(page.getByTestId('transcript')).toHaveText('turn the lamp on');
  await speech(page, 'say', 'Turn the lamp off.', ' stop');
  await expect(verdict(page)).toHaveText(/Sent“lamp off”0$/);
  await listen({ app, page });
  await speech(page, 'hear', 'forward');
  await app.button('Finish listening').click();
  await expectReceived(board, ['0', 'F']);
});

test('after No match, one tap makes what was heard a phrase', async ({ app, page, board }) => {
  await app.openConnected('/voice', board);
  await expect(page.getByText('No phrases yet')).toBeVisible();
  await listen({ app, page });
  await page.keyboard.type('open the gate\n');
  await expect(verdict(page)).toContainText('No match');
  await app.button('Add as a phrase').click();
  await expect(app.field('Phrase')).toHaveValue('open the gate');
  await app.field('Command').fill('G');
  await app.button('Save').click();
  await expect(verdict(page)).toBeHidden();
  await listen({ app, page });
  await speech(page, 'say', 'Open the gate');
  await expectReceived(board, ['G']);
});

test('two phrases with different commands send nothing, and both are named', async ({ app, page, board }) => {
  await openVoice({ app, page, board });
  await listen({ app, page });
  await speech(page, 'say', 'stop going forward');
  await expect(verdict(page)).toContainText('“stop” + “forward”');
  expect(board.received).toEqual([]);
});

test('a command that the board refuses is shown as not sent', async ({ app, page, board }) => {
  board.intercept = (command, response) => Boolean(command && response.writeHead(500).end());
  await openVoice({ app, page, board }, {}, { protocol: 'http' });
  await listen({ app, page });
  await speech(page, 'say', 'stop');
  await expect(verdict(page)).toContainText('Not sent');
});

test('it listens on the device, in the app’s language, with the phrases as hints', async ({
  app,
  page,
  board,
}) => {
  await app.open('/voice', {
    devices: { items: [wifiDevice(board)] },
    voice: { phrases },
    settings: { language: 'de' },
  });
  await page.getByTestId('microphone').click();
  await expect
    .poll(() => starts(page))
    .toMatchObject([
      { lang: 'de-DE', requiresOnDeviceRecognition: true, contextualStrings: Object.keys(TABLE) },
    ]);
});

test('speech goes online only with consent, which is asked once and can be withdrawn', async ({
  app,
  page,
  board,
}) => {
  await openVoice({ app, page, board }, { installedLocales: ['de-DE'] });
  await app.button('Microphone').click();
  await expect(app.sheet).toContainText('Apple or Google');
  await app.button('Cancel').click();
  await app.button('Microphone').click();
  expect(await starts(page)).toEqual([]);
  await app.button('Allow').click();
  await expect(page.getByText('Listening…')).toBeVisible();
  await speech(page, 'say', 'stop');
  await listen({ app, page });
  expect((await app.stored('voice')).onlineAllowed).toBe(true);

  await page.getByRole('switch', { name: 'Online recognition' }).click();
  await app.button('Microphone').click();
  await expect(app.sheet).toContainText('Recognise speech online?');
  expect(await starts(page)).toHaveLength(2);
});

test('no recogniser, an unsupported language and no speech each have their own message', async ({
  app,
  page,
  board,
}) => {
  await openVoice({ app, page, board }, { hasService: false, installedLocales: [], locales: [] });
  await expect(page.getByRole('alert')).toContainText('No speech recogniser');
  await expect(app.button('Microphone')).toBeDisabled();

  await setSpeech(page, { hasService: true });
  await app.button('Try again').click();
  await app.button('Allow').click();
  await expect(page.getByRole('alert')).toContainText('can’t recognise English');

  await setSpeech(page, { locales: ['en-US'] });
  for (const [error, message] of Object.entries({
    'no-speech': 'Nothing heard',
    network: 'needs the internet',
    busy: 'interrupted',
  })) {
    await listen({ app, page });
    await speech(page, 'fail', error);
    await expect(page.getByRole('alert')).toContainText(message);
  }
});

test('leaving the screen closes the microphone', async ({ app, page, board }) => {
  await openVoice({ app, page, board });
  await listen({ app, page });
  await speech(page, 'hear', 'forward');
  await app.goBack();
  await expect.poll(() => page.evaluate(() => standIns.speech.isListening)).toBe(false);
  expect(board.received).toEqual([]);
});

test('without a board the mic is greyed out, and phrases can still be edited', async ({ app, page }) => {
  await app.open('/voice', { voice: { phrases } });
  await expect(app.button('Microphone')).toBeDisabled();
  await app.button('Edit stop').click();
  await app.field('Phrase').fill('Lamp, ON!');
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText('You already have “lamp on”.');
  await app.field('Phrase').fill('halt');
  await app.button('Save').click();
  await app.button('Delete lamp off').click();
  await app.button('Undo').click();
  await app.button('Delete forward').click();
  await page.reload();
  await expect(page.getByTestId('phrase')).toHaveText(['lamp on1', 'lamp off0', 'haltS']);
});

test('the 101st phrase is refused before anything is typed', async ({ app }) => {
  const full = Array.from({ length: 100 }, (_, index) => ({
    id: `p${index}`,
    phrase: `scene ${index}`,
    command: 'X',
  }));
  await app.open('/voice', { voice: { phrases: full } });
  await app.button('Add phrase').click();
  await expect(app.toast).toContainText('The limit is 100 phrases.');
  await expect(app.sheet).toBeHidden();
});
