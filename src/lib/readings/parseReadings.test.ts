import * as fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import cases from '../../../test/cases/readings.json';
import { readingKeySchema } from './key';
import { parseReadings } from './parseReadings';
import { newTile, tileSchema } from './tile';

const valuesIn = (line) => Object.fromEntries(parseReadings(line).map(({ key, value }) => [key, value]));

describe('parseReadings', () => {
  test.each(cases.lines)('%j', (line, values) => expect(valuesIn(line)).toEqual(values));

  test.each([
    [
      'Humidity: 45.00%  Temperature: 22.10°C 71.78°F  Heat index: 21.50°C 70.70°F',
      { humidity: 45, temperature: 22.1, 'heat index': 21.5 },
    ],
    ['Humidity: 45.00 %\tTemperature: 22.10 *C 71.78 *F', { humidity: 45, temperature: 22.1 }],
    ['Approx. Altitude = 104.20 m', { 'approx. altitude': 104.2 }],
    ['AcX = -120 | AcY = 44 | Tmp = 24.53', { acx: -120, acy: 44, tmp: 24.53 }],
    ['sensor = 512\t output = 127', { sensor: 512, output: 127 }],
    ['Rotation X: 0.01, Y: -0.02 rad/s', { 'rotation x': 0.01, 'rotation y': -0.02 }],
    ['Gyro: x=1 y=2', { 'gyro x': 1, 'gyro y': 2 }],
    ['X: 1 Y: 2', { x: 1, y: 2 }],
    ['A0: 512 A1: 300', { a0: 512, a1: 300 }],
    ['Sensor 1: 23 Sensor 2: 45', { 'sensor 1': 23, 'sensor 2': 45 }],
    ['Temp: 23 C Soil moisture: 41 % Light level: 7', { temp: 23, 'soil moisture': 41, 'light level': 7 }],
    ['T: 21.5 - H: 48', { t: 21.5, h: 48 }],
    ['t=21.5&h=48', { t: 21.5, h: 48 }],
    ['t=  21.5 h=  48;', { t: 21.5, h: 48 }],
    ['status=OK rssi=-61dBm', { rssi: -61 }],
    ['temp= hum=55', { hum: 55 }],
    ['time=12:30:05 temp=+.5', { temp: 0.5 }],
    ['time: 12:30, temp: 5', { temp: 5 }],
    ['temp=23,4;hum=50', { hum: 50 }],
    ['pos:10,20,speed:3', { speed: 3 }],
    ['Battery: 3.71V (85%)', { battery: 3.71 }],
    ['Distance (cm): 12', { distance: 12 }],
    ['Temp: 23.4 (C) Hum: 50 (%)', { temp: 23.4, hum: 50 }],
    ['Weight: 12 lbs Height: 3 ft', { weight: 12, height: 3 }],
    ['Temp *C = 23.5\t\tHum. % = 45.2', { 'temp *c': 23.5, 'hum. %': 45.2 }],
    ['Temperature for the device 1 (index 0) is: 9', { 'temperature for the device 1 (index 0) is': 9 }],
    ['t=21.5<br>h=48<br/>', { t: 21.5, h: 48 }],
    ['{"t":Infinity,"bme":{"h":48,},}', { 'bme.h': 48 }],
    ['Level: 7.', { level: 7 }],
    ['5V rail=4.98', { '5v rail': 4.98 }],
    ['adc[0]=17', { 'adc[0]': 17 }],
    ['温度：23.4℃，湿度：50％', { 温度: 23.4, 湿度: 50 }],
    ['{"bme":{"t":19.5},"id":"a1","on":true,"v":"3.3","xs":[1,2]}', { 'bme.t': 19.5, v: 3.3 }],
    ['{"temp":nan,"hum":52}', { hum: 52 }],
    ["{'temp': 19.5, 'ok': True}", { temp: 19.5 }],
    ['{temp:19.5,hum:52,}', { temp: 19.5, hum: 52 }],
  ])('reads %j', (line, values) => expect(valuesIn(line)).toEqual(values));

  test.each([
    '\ufefftemp=23.4',
    '>temp:23.4',
    '>temp:23.4§°C',
    '<p class="big">Temp: <b>23.4</b> &deg;C</p>',
    '{"sensor":"temp","value":23.4,"unit":"°C"}',
    '<temp=23.4>',
    '*temp=23.4#',
    '"temp": "23.4",',
    '🌡️ Temp: 23.4',
    'DATA:temp=23.4',
    '[DHT] temp=23.4',
    '[12:30:05] temp=23.4',
    '10452 temp=23.4',
    '10452,temp=23.4',
    '12:30:05.123 -> temp=23.4',
    '2027-01-02T12:30:05Z temp=23.4',
    '[  1042][I][main.cpp:31] loop(): temp=23.4',
    '\u001b[0;32mI (1042) dht: temp=23.4\u001b[0m',
    'Publishing: {"temp":23.4}',
  ])('looks past the wrapping of %j', (line) => expect(valuesIn(line)).toEqual({ temp: 23.4 }));

  test.each([
    'temp=23,4',
    'p=1,013.25',
    'p=101 325',
    "p=101'325",
    'rgb: 10 20 30',
    'temp=-inf',
    'gas=1e999',
    'iccid=89014103211118510720',
    'MAC: 24:6F:28:B2:AB:32',
    'Card UID: 93 AB CD EF',
    'addr=0x3C',
    'addr=0xAB',
    'code=12EF',
    'r=4k7',
    'date=2027-01-02',
    'date: 1/2/2027',
    'step: 3/10',
    'version: 1.2.3',
    'uptime: 5h 30m',
    'Alarm at 12:30',
    'Time: 12:30',
    'Server at 192.168.1.5:80',
    'Connecting to broker.example.com:1883',
    'ws://rover:81',
    'GET /cmd?c=5',
    'Error: 404 not found',
    '{"temp":19.5,"hum":5',
    '23.4',
    '=5',
    'OK+Get:0',
    'body { margin: 0; font-size: 12px; }',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
  ])('makes nothing of %j', (line) => expect(parseReadings(line)).toEqual([]));

  test.each([
    ['t=23.40 *C', '°C', 2],
    ['t=23.4 degrees C', '°C', 1],
    ['t=74\ufffdF', '°F', 0],
    ['Temp [ºC] = 23', '°C', 0],
    ['p=1013.2hPa', 'hPa', 1],
    ['z=9.81 m/s^2', 'm/s^2', 2],
    ['pm=12 µg/m³', 'µg/m³', 0],
    ['pm=12 ug/m3', 'ug/m3', 0],
    ['noise=41dB', 'dB', 0],
    ['i=1.5e-3', '', 4],
  ])('%j has the unit %j and %i decimals', (line, unit, decimals) => {
    expect(parseReadings(line)).toMatchObject([{ unit, decimals }]);
  });

  test('minus zero is zero', () => expect(parseReadings('t=-0.00')[0].value).toBe(0));

  test('whatever a board prints, its tile can be stored and its key can be typed', () => {
    const name = fc.oneof(fc.string({ maxLength: 50 }), fc.string({ unit: 'binary', maxLength: 4 }));
    fc.assert(
      fc.property(name, fc.string({ maxLength: 3 }), (start, end) => {
        for (const reading of parseReadings(`${start}a${end}=1`)) {
          expect(v.parse(tileSchema, newTile(reading)).key).toBe(reading.key);
          expect(v.parse(readingKeySchema, reading.name)).toBe(reading.key);
        }
      }),
      { numRuns: 3000, seed: 1 },
    );
  });
});

describe('readingKeySchema', () => {
  test.each([' Soil  Moisture ', 'soil moisture =', 'ＳＯＩＬ\u00a0moisture:'])('normalises %j', (typed) => {
    expect(v.parse(readingKeySchema, typed)).toBe('soil moisture');
  });

  test.each(['', 'lamp=1', '12', 'a,b', 'k'.repeat(49)])('refuses %j', (typed) => {
    expect(v.is(readingKeySchema, typed)).toBe(false);
  });
});
