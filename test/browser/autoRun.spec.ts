import { AxeBuilder } from '@axe-core/playwright';
import { createHm10 } from '../../dev/ble/fakePeripheral';
import { bleDevice, wifiDevice } from '../support/appDriver';
import { numberedCommands, pose, sequence } from '../support/runData';
import { expect, expectReceived, test } from './fixtures';
import { holdClock } from './runHelpers';

const LONG_WAIT_MS = 600_000;
const drive = sequence('Drive', ['F', 'L'], LONG_WAIT_MS);

const storing = (...items) => ({ sequences: { items } });
const marked = (page, name) => page.getByTestId('run-step').filter({ has: page.getByRole('img', { name }) });
const expectRun = (page, state) =>
  expect(page.getByTestId('run-state')).toHaveText(state, { timeout: 30_000 });
const expectReason = (page, hasText) => expect(page.getByRole('alert').filter({ hasText })).toBeInViewport();

for (const colorScheme of ['light', 'dark']) {
  test(`acceptance 8: three steps run twice and are marked done, in ${colorScheme} mode`, async ({
    app,
    page,
    board,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.clock.install();
    await app.openConnected('/auto-run', board);
    await expect(page.getByText('No sequences yet')).toBeVisible();
    await app.button('New sequence').click();
    await app.field('Name').fill('Count');
    await app.field('Repeat').fill('2');
    await app.button('Save').click();
    for (const command of ['one', 'two', 'three']) {
      await app.button('Add step').click();
      await app.field('Command').fill(command);
      await app.field('Wait (ms)').fill('500');
      await app.button('Save').click();
    }
    await expect(app.sheet).toBeHidden();

    await holdClock(page);
    await app.button('Run').click();
    await page.clock.runFor(990);
    await expectReceived(board, ['one', 'two']);
    await expect(marked(page, 'done')).toHaveText([/one/]);
    await expect(marked(page, 'current')).toHaveText([/two/]);
    await page.clock.runFor(1000);
    await expect(page.getByText('Round 2 of 2')).toBeVisible();
    await expect(marked(page, 'current')).toHaveText([/one/]);
    await page.clock.resume();
    await expectRun(page, 'Finished');
    await expectReceived(board, ['one', 'two', 'three', 'one', 'two', 'three']);
    await expect(marked(page, 'done')).toHaveCount(3);
    const { violations } = await new AxeBuilder({ page }).withRules('color-contrast').analyze();
    expect(violations).toEqual([]);
  });
}

for (const transport of ['ws', 'http', 'ble']) {
  test(`acceptance 9: a board that loses power over ${transport} ends the run`, async ({
    app,
    page,
    board,
  }) => {
    const isBle = transport === 'ble';
    const device = isBle ? bleDevice(createHm10().spec) : wifiDevice(board, { protocol: transport });
    const patrol = sequence('Patrol', ['F', 'L', 'R'], LONG_WAIT_MS);
    patrol.steps[0].waitMs = 0;
    await app.open('/auto-run', { ...storing(patrol), devices: { items: [device] } });
    await app.button('Run Patrol').click();
    await expect
      .poll(() => (isBle ? page.evaluate('standIns.hm10.received') : board.received))
      .toEqual(['F', 'L']);
    await expect(marked(page, 'current')).toHaveText([/L/]);

    if (isBle) await page.evaluate('standIns.hm10.powerOff()');
    else board.powerOff();
    const chip = app.chip.filter({ visible: true });
    await expect(chip).toContainText('reconnecting', { timeout: 30_000 });
    await expectRun(page, 'Stopped');
    await expect(chip).toContainText('failed', { timeout: 45_000 });
    await expectReason(page, 'The board was disconnected.');
    await expect(marked(page, 'done')).toHaveText([/F/, /L/]);
    await expect(marked(page, 'current')).toHaveCount(0);
  });
}

for (const protocol of ['ws', 'http']) {
  test(`a busy loop over ${protocol} notices a silent board, which gets only the stop on its return`, async ({
    app,
    page,
    board,
  }) => {
    await app.openConnected('/auto-run', board, storing(sequence('Spin', ['F', 'L'], 100, { repeat: 0 })), {
      protocol,
    });
    await app.button('Run Spin').click();
    await expect.poll(() => board.received.length).toBeGreaterThan(2);
    board.powerOff();
    board.received.length = 0;
    await expect(app.chip.filter({ visible: true })).toContainText('reconnecting', { timeout: 30_000 });
    board.dropLink();
    await expectReason(page, /disconnected|could not be sent/);
    await board.powerOn();
    await expect(app.button('Run again')).toBeEnabled();
    await expectReceived(board, ['S']);
    await expectRun(page, 'Stopped');
  });
}

test('Stop halts both a car and a motor, with the user’s own commands', async ({ app, page, board }) => {
  const both = sequence('Both', ['V:200', 'F', 'D:0'], LONG_WAIT_MS);
  const overrides = ['car', 'gamepad'].map((controlId) => ({ controlId, button: 'stop', command: 'halt' }));
  await app.openConnected('/auto-run', board, { ...storing(both), controlMaps: { overrides } });
  await app.button('Run Both').click();
  await expectReceived(board, ['V:200']);
  await app.button('Stop').click();
  await expectReceived(board, ['V:200', 'halt', 'V:0']);
  await expectRun(page, 'Stopped');
});

test('Stop still stops a car that a finished run left driving', async ({ app, page, board }) => {
  await app.openConnected('/auto-run', board, storing(sequence('Go', ['F'], 0)));
  await app.button('Run Go').click();
  await expectRun(page, 'Finished');
  await app.button('Stop').click();
  await app.button('Run again').click();
  await expectReceived(board, ['F', 'S', 'F']);
});

test('a loop of zero waits can be stopped', async ({ app, page, board }) => {
  await app.openConnected('/auto-run', board, storing(sequence('Buzz', ['F', 'B'], 0, { repeat: 0 })));
  await app.button('Run Buzz').click();
  await expect.poll(() => board.received.length).toBeGreaterThan(40);
  await app.button('Stop').click();
  await expectRun(page, 'Stopped');
  await expect.poll(() => board.received.join('')).toMatch(/^(FB)+F?S$/);
});

test('leaving the foreground ends the run for good, and it says why', async ({ app, page, board }) => {
  await app.openConnected('/auto-run', board, storing(drive));
  await app.button('Run Drive').click();
  await expectReceived(board, ['F']);
  await app.setActive(false);
  await app.setActive(true);
  await expectReason(page, 'Pinhelm left the foreground.');
  await expectRun(page, 'Stopped');
  await expectReceived(board, ['F', 'S']);
});

test('a run goes on behind other screens, whose banner leads back to it and stops it', async ({
  app,
  page,
  board,
}) => {
  const banner = page.getByTestId('running-banner').filter({ visible: true });
  await app.openConnected('/auto-run', board, storing(drive));
  await app.button('Run Drive').click();
  await expectReceived(board, ['F']);
  await app.goBack();
  await app.goBack();
  await app.button('Auto run').click();
  await banner.getByRole('button', { name: 'Drive' }).click();
  await expect(marked(page, 'current')).toHaveText([/F/]);
  await app.goBack();
  await banner.getByRole('button', { name: 'Stop' }).click();
  await expectReceived(board, ['F', 'S']);
  await expect(banner).toBeHidden();
});

test('the arm’s Play all takes the place of a sequence, which is stopped first', async ({
  app,
  page,
  board,
}) => {
  await app.openConnected('/auto-run', board, {
    ...storing(drive),
    arm: { poses: [pose('Grip', [1, 2, 3, 4, 5, 6])] },
  });
  await app.button('Run Drive').click();
  await expectReceived(board, ['F']);
  await app.goBack();
  await app.goBack();
  await app.button('Robot arm').click();
  await page.getByRole('tab', { name: 'Poses' }).click();
  await app.button('Play all').click();
  await expect(app.toast).toContainText('Another run took its place.');
  await expectReceived(board, ['F', 'S', 'A:1,2,3,4,5,6']);
});

test('the screen is kept awake for as long as the run lasts', async ({ app, page, board }) => {
  await page.addInitScript(() => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLocks += 1;
      return { release: async () => (window.wakeLocks -= 1) };
    };
  });
  await app.openConnected('/auto-run', board, storing(drive));
  await app.button('Run Drive').click();
  await expectReceived(board, ['F']);
  await expect.poll(() => page.evaluate('wakeLocks')).toBeGreaterThan(0);
  await app.button('Stop').click();
  await expect.poll(() => page.evaluate('wakeLocks')).toBe(0);
});

test('200 steps arrive in order, and the run view follows them to the last', async ({ app, page, board }) => {
  await app.openConnected('/auto-run', board, storing(sequence('Long', numberedCommands(200), 0)));
  await app.button('Run Long').click();
  await expectRun(page, 'Finished');
  await expectReceived(board, numberedCommands(200));
  await expect(marked(page, 'done').filter({ hasText: 'N200' })).toBeInViewport();
});
