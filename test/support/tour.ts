import { readdirSync, readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { wifiDevice } from './appDriver';

const fixture = JSON.parse(readFileSync('test/fixtures/store-format-1.json', 'utf8'));

/** Something of everything that a user can make, with the settings left to follow the phone. */
export const FILLED = Object.fromEntries(
  Object.entries(fixture)
    .map(([key, { data }]) => [key.replace('pinhelm.', ''), data])
    .filter(([topic]) => topic !== 'settings'),
);

const EVERY_ROUTE = readdirSync('src/app')
  .filter((file) => !file.startsWith('_'))
  .map((file) => `/${file.replace(/(index)?\.tsx$/, '')}`);

/** What a route's bare address does not show: an address, then the key of each thing to tap in turn. */
const DEEPER_VIEWS = {
  '/devices': ['common.save', 'devices.form.http', 'devices.bluetooth', 'devices.scan.start'],
  '/car': ['commands.title', 'commands.parts.speed'],
  '/gamepad': ['gamepad.feel'],
  '/arm': ['arm.savePose', 'common.close', 'arm.poses'],
  '/switches': ['common.edit', 'switches.add', 'common.save'],
  '/voice': ['voice.phrases.add'],
  '/readings': ['readings.editTiles', 'readings.addTile'],
  '/settings': ['settings.language', 'common.close', 'settings.deleteAll.title'],
  '/faq?open=remoteAccess': [],
  '/panel?id=crane': ['common.edit', 'panels.addWidget', 'panels.types.joystick'],
  '/sequence?id=patrol': ['autoRun.settings', 'common.close', 'autoRun.run'],
  '/project?id=gamepad': ['learn.tabs.wiring'],
  '/project?id=switches': ['learn.tabs.wiring', 'learn.tabs.code'],
};

async function tap({ app, page }, text) {
  const top = (await app.sheet.count()) > 0 ? app.sheet : page;
  const withText = top.locator('[role=button], [role=tab], [role=radio]', {
    has: page.getByText(text, { exact: true }),
  });
  await top.getByRole('button', { name: text, exact: true }).or(withText).first().click();
}

async function settle(page) {
  // A sheet fades in, and a list that can be reordered places its rows a frame late.
  const snapshot = () =>
    page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      const styles = [...document.querySelectorAll('[role=dialog] [style*=opacity]')].map(
        ({ style }) => style.opacity,
      );
      return JSON.stringify([
        styles,
        [...document.querySelectorAll('[role=button]')].map((button) => button.getBoundingClientRect().y),
      ]);
    });
  await expect.poll(async () => (await snapshot()) === (await snapshot()), { intervals: [50] }).toBe(true);
}

/**
 * Visits every route in the routes folder, and gives all that `inspect` finds, each with its place. With a
 * board, the app is connected and full of data, and sheets and tabs are opened too. Without, it is new.
 */
export async function tour({ app, page, board, texts }, inspect) {
  if (board) board.sketch.options.readingIntervalMs = 200;
  const stored = board ? { ...FILLED, devices: { items: [wifiDevice(board)] } } : {};
  const views = {
    ...Object.fromEntries(EVERY_ROUTE.map((route) => [route, []])),
    ...(board && DEEPER_VIEWS),
  };
  const findings = [];

  await app.open('/', stored);
  for (const [route, taps] of Object.entries(views)) {
    await page.goto(new URL(route, page.url()).href);
    await page.getByRole('heading').first().waitFor();
    if (board && (await app.chip.count()) > 0) await app.expectState('connected');
    for (const key of [undefined, ...taps]) {
      if (key) await tap({ app, page }, texts[key]);
      await settle(page);
      findings.push(...(await inspect()).map((finding) => `${route} ${key ?? ''}: ${finding}`));
    }
  }
  return findings;
}
