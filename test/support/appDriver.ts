import { expect } from '@playwright/test';
import { readTexts } from './catalogues';

const common = { isDefault: true, createdAt: '2027-01-01T00:00:00.000Z' };

export function wifiDevice({ host, port }, changes = {}) {
  const address = { host, port, protocol: 'ws', path: '/', tls: false };
  const token = { hasToken: false, plainTokenAllowed: false };
  return { ...common, id: 'bench', name: 'Bench', transport: 'wifi', ...address, ...token, ...changes };
}

export function bleDevice({ id, name }, changes = {}) {
  return { ...common, id: 'radio', name, transport: 'ble', bleId: id, ...changes };
}

/** Opens the app in a page, and finds the things that every screen has. */
export function driveApp(page, siteUrl) {
  const chip = page.getByTestId('connection-chip');

  async function expectState(state, timeout) {
    const texts = readTexts(await page.locator('html').getAttribute('lang'));
    const word = texts[`link.state.${state === 'offline' ? 'idle' : state}`];
    await expect(chip.getByText(word, { exact: true })).toBeVisible({ timeout });
  }

  /** `stored` is the data of each topic at first launch, such as `{ settings: { theme: 'dark' } }`. */
  async function open(route, stored = {}) {
    await page.addInitScript((topics) => {
      if (sessionStorage.getItem('seeded')) return;
      sessionStorage.setItem('seeded', 'yes');
      for (const [name, data] of Object.entries(topics)) {
        localStorage.setItem(`pinhelm.${name}`, JSON.stringify({ version: 1, data }));
      }
    }, stored);
    await page.goto(siteUrl + route);
    await page.getByRole('heading').first().waitFor();
  }

  return {
    chip,
    expectState,
    open,
    /** Opens a route with a Wi-Fi board as the default device, and waits until it is connected. */
    async openConnected(route, board, stored = {}, device = {}) {
      await open(route, { devices: { items: [wifiDevice(board, device)] }, ...stored });
      await expectState('connected');
    },
    button: (name) => page.getByRole('button', { name, exact: true }),
    field: (name) => page.getByLabel(name, { exact: true }).filter({ visible: true }).last(),
    sheet: page.getByRole('dialog'),
    toast: page.getByTestId('toast').first(),
    goBack: () => page.getByRole('button', { name: 'Previous screen' }).click(),
    stored: (topic) =>
      page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.data, `pinhelm.${topic}`),
    /** The app loses or regains the foreground. */
    setActive: (isActive) =>
      page.evaluate((name) => window.dispatchEvent(new Event(name)), isActive ? 'focus' : 'blur'),
  };
}
