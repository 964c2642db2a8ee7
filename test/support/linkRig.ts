import { Link } from '@/lib/link/link';
import { routeTo } from '@/lib/link/routes';
import { FakeBleManager } from '../../dev/ble/fakeBleManager';
import { createEsp32, createHm10, createHm10Clone, createMicrobit } from '../../dev/ble/fakePeripheral';
import { MemoryNetwork } from './memoryNetwork';

const MODULES = { hm10: createHm10, clone: createHm10Clone, esp32: createEsp32, microbit: createMicrobit };
export const BLE_KINDS = Object.keys(MODULES);
export const LINK_KINDS = [...BLE_KINDS, 'ws', 'http'];

const WIFI = { transport: 'wifi', host: '192.168.4.1', port: 80, path: '/', tls: false };

/** Everything that a link announces, by event. */
export function recordEvents(link) {
  const log = { states: [], sent: [], unsent: [], received: [], whole: [], warnings: [], rests: [] };
  link.events.on('status', ({ state }) => log.states.push(state));
  link.events.on('sent', (line) => log.sent.push(line));
  link.events.on('unsent', (line, cause) => log.unsent.push([line, cause]));
  link.events.on('received', (line, whole) => log.received.push(line) && whole && log.whole.push(line));
  link.events.on('warning', (code) => log.warnings.push(code));
  link.events.on('rest', (reason) => log.rests.push(reason));
  return log;
}

/** The app's whole link, transports included, above a fake radio or a network in memory. */
export function createLinkRig(kind, { os, roundTripMs, sketch, endpoint, lineEnding = '\n' } = {}) {
  const peripheral = MODULES[kind]?.(sketch);
  const ble = new FakeBleManager(peripheral ? [peripheral] : [], { os, roundTripMs });
  const network = new MemoryNetwork(sketch, roundTripMs);
  const route = (target) => routeTo(target, { radio: { open: async () => ble }, network });
  return {
    link: new Link({ routeTo: route, lineEnding: () => lineEnding }),
    route,
    ble,
    network,
    board: peripheral ?? network,
    endpoint: peripheral
      ? { transport: 'ble', bleId: peripheral.spec.id }
      : { ...WIFI, protocol: kind, plainTokenAllowed: false, ...endpoint },
  };
}
