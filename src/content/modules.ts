import type { English } from '@/i18n/english';
import type { ChipId } from './boards';

// The one source of every pin: the diagram, the pin table and the code are all made from this.

export interface Part {
  name: keyof English['learn']['parts'];
  /** A type or rating, the same in every language. */
  model?: string;
  count?: number;
}

/** Each is a constant in the sketch. On the Uno, the Servo library takes PWM from pins 9 and 10. */
export const PINS = {
  MOTOR_PINS: { uno: [5, 6, 3, 11], esp32: [25, 26, 32, 33], esp8266: [5, 4, 14, 12] },
  SERVO_PINS: { uno: [2, 4, 7, 8, 9, 10], esp32: [18, 19, 21, 22, 23, 27], esp8266: [] },
  RELAY_PINS: { uno: [7, 8], esp32: [25, 26], esp8266: [5, 4] },
  LIGHT_PINS: { uno: [5, 6, 7], esp32: [25, 26, 27], esp8266: [14, 12, 13] },
  STRIP_PIN: { uno: [6], esp32: [25], esp8266: [4] },
  SENSOR_PIN: { uno: [2], esp32: [25], esp8266: [4] },
} satisfies Record<string, Record<ChipId, number[]>>;

export type PinGroup = keyof typeof PINS;

interface Resistors {
  inSeries?: string;
  /** From this pin to the next one, which is the module's ground. */
  toGround?: string;
}

/** Where a module's pin goes. `logic` is the board's own voltage, and `supply` the separate one. */
export type Lead = { pin: string } & Resistors &
  (
    | { to: 'logic' | 'fiveVolts' | 'supply' | 'ground' }
    | { to: 'gpio'; group: PinGroup; index: number }
    | { to: 'serial' | 'motor'; name: string }
  );

export interface Module {
  part: Part;
  /** Tells equal modules apart. */
  mark?: string;
  leads: Lead[];
}

const GROUND: Lead = { pin: 'GND', to: 'ground' };

const numbered = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`);

const signals = (group: PinGroup, pins: string[]) =>
  pins.map((pin, index): Lead => ({ pin, to: 'gpio', group, index }));

export const HM10: Module = {
  part: { name: 'hm10', model: 'HM-10' },
  leads: [
    { pin: 'VCC', to: 'fiveVolts' },
    { pin: 'TX', to: 'serial', name: 'D0 (RX)' },
    { pin: 'RX', to: 'serial', name: 'D1 (TX)', inSeries: '1 kΩ', toGround: '2 kΩ' },
    GROUND,
  ],
};

export function motorDriver(motors: number): Module {
  const outputs = numbered('OUT', 2 * motors).map((pin, index): Lead => ({
    pin,
    to: 'motor',
    name: `M${Math.floor(index / 2) + 1}`,
  }));
  const inputs = signals('MOTOR_PINS', numbered('IN', 2 * motors));
  return {
    part: { name: 'driver', model: 'DRV8833' },
    leads: [...inputs, { pin: 'VCC', to: 'supply' }, GROUND, ...outputs],
  };
}

export function servos(count: number, model: string): Module[] {
  return numbered('S', count).map((mark, index) => ({
    part: { name: 'servo', model },
    mark,
    leads: [{ pin: 'PWM', to: 'gpio', group: 'SERVO_PINS', index }, { pin: 'VCC', to: 'supply' }, GROUND],
  }));
}

/** With its jumper off, the coils get 5 V and the inputs only the board's own voltage. */
export const RELAYS: Module = {
  part: { name: 'relays', model: 'SRD-05VDC' },
  leads: [
    ...signals('RELAY_PINS', ['IN1', 'IN2']),
    { pin: 'VCC', to: 'logic' },
    { pin: 'JD-VCC', to: 'fiveVolts' },
    GROUND,
  ],
};

export const STRIP: Module = {
  part: { name: 'strip', model: 'WS2812B' },
  leads: [
    { pin: 'DIN', to: 'gpio', group: 'STRIP_PIN', index: 0, inSeries: '330 Ω' },
    { pin: '5V', to: 'supply' },
    GROUND,
  ],
};

export const TRAFFIC_LIGHT: Module = {
  part: { name: 'trafficLight' },
  mark: 'LED',
  leads: [...signals('LIGHT_PINS', ['R', 'Y', 'G']), GROUND],
};

export const CLIMATE_SENSOR: Module = {
  part: { name: 'sensor', model: 'DHT22' },
  leads: [{ pin: 'VCC', to: 'logic' }, ...signals('SENSOR_PIN', ['DATA']), GROUND],
};
