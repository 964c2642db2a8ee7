import type { Characteristic } from './radio';

/** HM-10, and clones such as the AT-09 and JDY-08. Some clones notify on FFE1 and take writes on FFE2. */
const SERIAL_BRIDGE_SERVICE = '0000ffe0-0000-1000-8000-00805f9b34fb';
/** ESP32 and nRF boards. The micro:bit swaps the roles of its two characteristics. */
const NORDIC_UART_SERVICE = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';

/** Writing a command to these would rename the board, set its clock or start a firmware update. */
const NOT_FOR_COMMANDS = [
  /^000018[0-9a-f]{2}-0000-1000-8000-00805f9b34fb$/, // Bluetooth SIG services
  /^0000fe59-/, // Nordic secure DFU
  /^00001530-1212-efde-/, // Nordic legacy DFU
  /^e95d93b0-/, // micro:bit DFU control
  /^f000ffc0-/, // Texas Instruments over-the-air download
];

export interface Profile {
  write: Characteristic;
  notify?: Characteristic;
  isSerialBridge: boolean;
}

const isWritable = (item: Characteristic) => item.isWritableWithResponse || item.isWritableWithoutResponse;
const canNotify = (item: Characteristic) => item.isNotifiable || item.isIndicatable;

function profileOf(service: string, all: Characteristic[]): Profile | undefined {
  // Sorted, so that FFE1 wins over FFE2, which sets pins on modules that have both.
  const own = all
    .filter((item) => item.serviceUUID.toLowerCase() === service)
    .sort((a, b) => (a.uuid.toLowerCase() < b.uuid.toLowerCase() ? -1 : 1));
  const write = own.find(isWritable);
  if (!write) return undefined;
  const isSerialBridge = service === SERIAL_BRIDGE_SERVICE;
  const notifiers = own.filter(canNotify);
  const dedicated = isSerialBridge ? undefined : notifiers.find((item) => item !== write);
  return { write, notify: dedicated ?? notifiers[0], isSerialBridge };
}

/** Chooses by what characteristics can do, since their UUIDs differ between makers of one module. */
export function chooseProfile(all: Characteristic[]): Profile | undefined {
  const known = profileOf(SERIAL_BRIDGE_SERVICE, all) ?? profileOf(NORDIC_UART_SERVICE, all);
  if (known) return known;
  const custom = [...new Set(all.map((item) => item.serviceUUID.toLowerCase()))]
    .filter((service) => !NOT_FOR_COMMANDS.some((pattern) => pattern.test(service)))
    .flatMap((service) => profileOf(service, all) ?? []);
  return custom.find((profile) => profile.notify) ?? custom[0];
}
