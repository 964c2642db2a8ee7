// Pictures of the dev build, for looking at screens:
//   npm run screenshot -- /car /gamepad --size 844x390 --dark --locale de-DE --offline --store data.json
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { WifiBoard } from '../dev/boards/wifiBoard';
import { driveApp, wifiDevice } from './support/appDriver';
import { launchOptions, PHONE } from './support/chromium';
import { serveSite } from './support/site';

const SETTLE_MS = 900;

const { values: options, positionals: routes } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', default: '390x844' },
    locale: { type: 'string', default: 'en-US' },
    dark: { type: 'boolean' },
    offline: { type: 'boolean' },
    store: { type: 'string' },
    out: { type: 'string', default: 'build/screenshots' },
  },
});

async function takeScreenshots() {
  const [width, height] = options.size.split('x').map(Number);
  const colorScheme = options.dark ? 'dark' : 'light';
  const site = await serveSite('dev/dist');
  const board = await WifiBoard.start({ readingIntervalMs: 100 });
  const browser = await chromium.launch(launchOptions());
  const stored = {
    ...(options.store && JSON.parse(readFileSync(options.store, 'utf8'))),
    devices: { items: options.offline ? [] : [wifiDevice(board, { name: 'Rover' })] },
  };
  for (const route of routes) {
    const page = await browser.newPage({
      ...PHONE,
      viewport: { width, height },
      colorScheme,
      locale: options.locale,
    });
    page.on('pageerror', console.error);
    await driveApp(page, site.url).open(route, stored);
    await page.waitForTimeout(SETTLE_MS);
    const name = route.slice(1).replace(/\W+/g, '-') || 'home';
    const path = `${options.out}/${[name, options.size, colorScheme, options.locale].join('_')}.png`;
    await page.screenshot({ path });
    await page.close();
    console.log(path);
  }
  await Promise.all([browser.close(), board.stop(), site.stop()]);
}

void takeScreenshots();
