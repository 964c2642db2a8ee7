import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { PROJECTS } from '@/content/projects';
import { READY_CONTROLS } from '../controls/readyControls';
import { joinSketch, librariesOf } from './joinSketch';

const BUILDS = READY_CONTROLS.flatMap((project) =>
  PROJECTS[project].boards.map((board) => ({ project, board })),
);

test.each(BUILDS)('$project on $board is one ASCII file that never waits', (build) => {
  const sketch = joinSketch(build);
  expect(sketch).toMatch(/^[\n\x20-\x7e]+$/);
  expect(sketch).not.toMatch(/^#(?!include <)/m);
  expect(sketch).not.toMatch(/\bdelay\(\w/);
  expect(sketch.match(/^void (setup|loop)\(\)/gm)).toEqual(['void setup()', 'void loop()']);
});

test('there is no default token', () => {
  expect(joinSketch({ project: 'car', board: 'esp8266' })).toContain('ACCESS_TOKEN[] = "";');
});

test('a BLE sketch holds no Wi-Fi details', () => {
  const wifi = { network: 'secret', password: 'secret', token: 'secret' };
  expect(joinSketch({ project: 'car', board: 'esp32Ble' }, wifi)).not.toContain('secret');
});

test('whatever is typed stays inside its string', () => {
  const build = { project: 'switches', board: 'esp32Wifi' };
  const literal = /(\[\] = )"(?:[ !#->@-[\]-~]|\\["\\?]|\\[0-3][0-7]{2})*";/g;
  const awkward = fc.constantFrom('"', '\\', '??/', '\n#endif\n', '\0', '$&', '*/');
  const text = fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'grapheme' })) });
  fc.assert(
    fc.property(fc.record({ network: text, password: text, token: text }), (wifi) => {
      expect(joinSketch(build, wifi).replace(literal, '$1"";')).toBe(joinSketch(build));
    }),
  );
});

test.each([
  ['car', 'uno', []],
  ['arm', 'uno', ['Servo']],
  ['arm', 'esp32Wifi', ['ESP32Servo', 'WebSockets']],
  ['lights', 'esp32Ble', ['Adafruit NeoPixel']],
  ['readings', 'esp8266', ['Adafruit Unified Sensor', 'DHT sensor library', 'WebSockets']],
])('%s on %s needs %j', (project, board, names) => {
  expect(librariesOf({ project, board }).map(({ library }) => library)).toEqual(names);
});
