import { Link } from '@/lib/link/link';
import { routeTo } from '@/lib/link/routes';
import type { Services } from '@/lib/services';
import { LINE_ENDINGS } from '@/lib/wire/command';
import { openArm } from './arm';
import { openBindings } from './bindings';
import { openCar } from './car';
import { createConnection } from './connection';
import type { StoreContext } from './context';
import { openDevices } from './devices';
import { openDiagnostics } from './diagnostics';
import { openGamepad } from './gamepad';
import { openLearn } from './learn';
import { openLights } from './lights';
import { announceLinkTrouble } from './linkNotices';
import { openMotor } from './motor';
import { createNotices } from './notices';
import { openPanels } from './panels';
import { openReadings } from './readings';
import { createRuns } from './runs';
import { createScan } from './scan';
import { openSequences } from './sequences';
import { openSettings } from './settings';
import { openSwitches } from './switches';
import { openTerminal } from './terminal';
import { Vault } from './vault';
import { openVoice } from './voice';

const TOPIC_STORES = {
  arm: openArm,
  car: openCar,
  devices: openDevices,
  diagnostics: openDiagnostics,
  gamepad: openGamepad,
  learn: openLearn,
  lights: openLights,
  motor: openMotor,
  panels: openPanels,
  readings: openReadings,
  scan: createScan,
  sequences: openSequences,
  switches: openSwitches,
  terminal: openTerminal,
  voice: openVoice,
};

type TopicStores = { [Name in keyof typeof TOPIC_STORES]: Awaited<ReturnType<(typeof TOPIC_STORES)[Name]>> };

async function openTopicStores(context: StoreContext): Promise<TopicStores> {
  const opening = Object.entries(TOPIC_STORES).map(async ([name, open]) => [name, await open(context)]);
  return Object.fromEntries(await Promise.all(opening)) as TopicStores;
}

/** Opens everything that the user has stored, and connects to the default device. */
export async function openApp(services: Services) {
  const notices = createNotices();
  const vault = new Vault(services.storage, (problem) =>
    notices.show({ tone: 'danger', key: `storage.${problem}` }),
  );
  const [settings, bindings] = await Promise.all([openSettings(vault), openBindings(vault)]);
  const link = new Link({
    routeTo: (endpoint) => routeTo(endpoint, services),
    lineEnding: () => LINE_ENDINGS[settings.getState().lineEnding],
  });
  const runs = createRuns(link, notices);
  const context: StoreContext = { services, vault, link, notices, settings, bindings, runs };
  const stores = await openTopicStores(context);
  const connection = createConnection(context, stores.devices);
  stores.switches.follow(stores.readings);
  announceLinkTrouble(context);
  services.lifecycle.onActiveChange((isActive) => {
    link.setActive(isActive);
    if (!isActive) void vault.flush();
  });

  const defaultDevice = stores.devices.getState().items.find((device) => device.isDefault);
  if (defaultDevice) void connection.connect(defaultDevice);

  return {
    ...context,
    ...stores,
    connection,
    async deleteAllData(): Promise<void> {
      await connection.disconnect();
      link.forgetBoards();
      runs.forget();
      // Tokens first: a device whose save is waiting for the keychain would otherwise land after the wipe.
      await stores.devices.tokens.removeAll().finally(() => vault.wipe());
    },
  };
}

export type App = Awaited<ReturnType<typeof openApp>>;
