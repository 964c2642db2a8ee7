import type sources from './firmware.generated.json';

export type SourceName = keyof typeof sources;

/** An entry of the Arduino IDE's Library Manager. */
interface Library {
  library: string;
  author: string;
}

export type ChipId = 'uno' | 'esp32' | 'esp8266';

interface Chip {
  id: ChipId;
  /** Short enough for the wiring diagram. */
  mark: string;
  /** The macro by which the sources know this chip. */
  macro: string;
  /** As the Arduino IDE names them. */
  core: string;
  model: string;
  boardsUrl?: string;
  logicPin: string;
  fiveVoltPin: string;
  /** What is printed beside a pin, from its number in the code. */
  pinName(pin: number): string;
}

export interface Board {
  name: string;
  chip: Chip;
  /** What a scan shows. A Wi-Fi board has none. */
  bleName?: string;
  sources: SourceName[];
}

const D1_MINI_GPIOS = [16, 5, 4, 0, 2, 14, 12, 13, 15];

const UNO: Chip = {
  id: 'uno',
  mark: 'Uno R3',
  macro: 'ARDUINO_ARCH_AVR',
  core: 'Arduino AVR Boards',
  model: 'Arduino Uno',
  logicPin: '5V',
  fiveVoltPin: '5V',
  pinName: (pin) => `D${pin}`,
};

const ESP32: Chip = {
  id: 'esp32',
  mark: 'ESP32',
  macro: 'ESP32',
  core: 'esp32',
  model: 'ESP32 Dev Module',
  boardsUrl: 'https://espressif.github.io/arduino-esp32/package_esp32_index.json',
  logicPin: '3V3',
  fiveVoltPin: '5V/VIN',
  pinName: (pin) => `GPIO${pin}`,
};

const ESP8266: Chip = {
  id: 'esp8266',
  mark: 'D1 mini',
  macro: 'ESP8266',
  core: 'esp8266',
  model: 'LOLIN(WEMOS) D1 R2 & mini',
  boardsUrl: 'https://arduino.esp8266.com/stable/package_esp8266com_index.json',
  logicPin: '3V3',
  fiveVoltPin: '5V',
  pinName: (pin) => `D${D1_MINI_GPIOS.indexOf(pin)}`,
};

const WIFI_SOURCES: SourceName[] = ['links/token', 'links/wifi'];

export const BOARD_IDS = ['uno', 'esp32Ble', 'esp32Wifi', 'esp8266'] as const;
export type BoardId = (typeof BOARD_IDS)[number];

export const BOARDS: Record<BoardId, Board> = {
  uno: { name: 'Uno + HM-10', chip: UNO, bleName: 'HMSoft', sources: ['links/stream', 'links/hm10'] },
  esp32Ble: {
    name: 'ESP32 BLE',
    chip: ESP32,
    bleName: 'Pinhelm',
    sources: ['links/stream', 'links/esp32Ble'],
  },
  esp32Wifi: { name: 'ESP32 Wi-Fi', chip: ESP32, sources: WIFI_SOURCES },
  esp8266: { name: 'ESP8266', chip: ESP8266, sources: WIFI_SOURCES },
};

/** By the header that a sketch includes. Every other header comes with the board's core. */
export const LIBRARIES: Record<string, Library> = {
  'Servo.h': { library: 'Servo', author: 'Arduino' },
  'ESP32Servo.h': { library: 'ESP32Servo', author: 'Kevin Harrington' },
  'Adafruit_NeoPixel.h': { library: 'Adafruit NeoPixel', author: 'Adafruit' },
  'DHT.h': { library: 'DHT sensor library', author: 'Adafruit' },
  'Adafruit_Sensor.h': { library: 'Adafruit Unified Sensor', author: 'Adafruit' },
  'WebSocketsServer.h': { library: 'WebSockets', author: 'Markus Sattler' },
};
