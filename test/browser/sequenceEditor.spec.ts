import { numberedCommands, sequence } from '../support/runData';
import { expect, test } from './fixtures';
import { dragDown } from './runHelpers';

const openEditor = (app, commands) =>
  app.open('/sequence?id=test', { sequences: { items: [sequence('Test', commands, 100)] } });
const storedSequence = async (app) => (await app.stored('sequences')).items[0];
const expectSteps = (app, commands) =>
  expect.poll(async () => (await storedSequence(app))?.steps.map(({ command }) => command)).toEqual(commands);
const step = (page, command) => page.getByTestId('step').getByText(command, { exact: true });

test('a bad command or wait gets a message at its field, and what was typed stays', async ({ app }) => {
  await openEditor(app, []);
  await app.button('Add step').click();
  await app.field('Command').fill('Tür');
  await app.field('Wait (ms)').fill('600001');
  await app.button('Save').click();
  await expect(app.sheet.getByRole('alert')).toHaveText([/plain ASCII/, /from 0 to 600,?000/]);
  await expect(app.field('Command')).toHaveValue('Tür');
  await app.field('Command').fill(' door ');
  await app.field('Wait (ms)').fill('600 000');
  await app.button('Save').click();
  await expect
    .poll(() => storedSequence(app))
    .toMatchObject({ steps: [{ command: 'door', waitMs: 600_000 }] });
  await expect(app.button('Run')).toBeDisabled();
});

test('the stop command follows steps that are edited later, beside the user’s own', async ({ app, page }) => {
  const stop = page.getByTestId('stop-command');
  await openEditor(app, ['on']);
  await expect(stop).toContainText('None');
  await page.getByRole('button', { name: 'Sequence settings' }).click();
  await page.getByRole('switch', { name: 'Loop' }).click();
  await app.field('Your own stop command').fill('off');
  await app.button('Save').click();
  await expect.poll(() => storedSequence(app)).toMatchObject({ repeat: 0, stopCommand: 'off' });
  await step(page, 'on').click();
  await app.field('Command').fill('V:80');
  await app.button('Save').click();
  await expect(stop).toHaveText(/V:0\s*off$/);
});

test('a step is dragged within its page, and moved to another by its position', async ({
  app,
  page,
  fingers,
}) => {
  const firstPage = numberedCommands(20);
  await openEditor(app, [...firstPage, 'x', 'y', 'z']);
  await app.button('Later steps').click();
  await dragDown(fingers, app.button('Reorder x'), app.button('Reorder y'));
  await expectSteps(app, [...firstPage, 'y', 'x', 'z']);
  await step(page, 'z').click();
  await app.field('Position').fill('1');
  await app.button('Save').click();
  await expectSteps(app, ['z', ...firstPage, 'y', 'x']);
  await expect(page.getByText('1–20 of 23')).toBeVisible();
});

test('a step and a sequence are deleted with undo', async ({ app, page }) => {
  await openEditor(app, ['a', 'b']);
  await step(page, 'a').click();
  await app.button('Delete').click();
  await expectSteps(app, ['b']);
  await app.button('Undo').click();
  await expect(app.toast).toBeHidden();
  await app.button('Delete Test').click();
  await expect(page.getByText('No sequences yet')).toBeVisible();
  await app.button('Undo').click();
  await expectSteps(app, ['a', 'b']);
});

test('a 201st step is refused', async ({ app }) => {
  await openEditor(app, numberedCommands(200));
  await app.button('Add step').click();
  await expect(app.toast).toContainText('The limit is 200 steps.');
  await expect(app.sheet).toBeHidden();
});

for (const route of ['/sequence?id=gone', '/sequence-run']) {
  test(`${route} with nothing to show leads to the list`, async ({ app, page }) => {
    await app.open(route);
    await expect(page.getByText('No sequences yet')).toBeVisible();
  });
}
