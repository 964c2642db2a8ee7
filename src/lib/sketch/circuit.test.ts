import { describe, expect, test } from 'vitest';
import { BOARD_IDS, BOARDS } from '@/content/boards';
import { buildOf, PROJECTS } from '@/content/projects';
import { READY_CONTROLS } from '../controls/readyControls';
import { partsOf, pinsOf, wiringOf } from './circuit';

/** Outputs that are no serial, strapping or flash pins, and that stay quiet while the board boots. */
const SAFE_PINS = {
  uno: [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
  esp32: [4, 13, 18, 19, 21, 22, 23, 25, 26, 27, 32, 33],
  esp8266: [4, 5, 12, 13, 14],
};
const UNO_PWM_BESIDE_SERVOS = [3, 5, 6, 11];
const HUNGRY_PARTS = ['driver', 'servo', 'strip'];

describe.each(READY_CONTROLS)('%s', (project) => {
  const { boards, supply } = PROJECTS[project];

  test('offers a board with the radio that the reader prefers', () => {
    for (const preferred of BOARD_IDS) {
      const { board } = buildOf(project, preferred);
      expect(boards).toContain(board);
      expect(BOARDS[board].bleName).toBe(BOARDS[preferred].bleName);
    }
  });

  test.each(boards)('uses safe pins on %s, each once', (board) => {
    const pins = Object.values(pinsOf({ project, board })).flat();
    expect(new Set(pins).size).toBe(pins.length);
    expect(SAFE_PINS[BOARDS[board].chip.id]).toEqual(expect.arrayContaining(pins));
  });

  test.each(boards)('has one ground on %s, and feeds no motor, servo or strip from the board', (board) => {
    for (const { part, wires } of wiringOf({ project, board })) {
      const ends = wires.map(({ to }) => to);
      expect(ends).toContain('ground');
      if (!HUNGRY_PARTS.includes(part.name)) continue;
      expect(supply).toBeDefined();
      expect(ends.filter((end) => ['supply', 'logic', 'fiveVolts'].includes(end))).toEqual(['supply']);
    }
  });
});

test('the car and the switches offer every board', () => {
  expect([PROJECTS.car.boards, PROJECTS.switches.boards]).toEqual([BOARD_IDS, BOARD_IDS]);
});

test('an Uno’s motors are on pins that keep their PWM beside servos', () => {
  expect(pinsOf({ project: 'gamepad', board: 'uno' }).MOTOR_PINS.sort((a, b) => a - b)).toEqual(
    UNO_PWM_BESIDE_SERVOS,
  );
});

test('the HM-10 hears the Uno through a divider', () => {
  const [hm10] = wiringOf({ project: 'voice', board: 'uno' });
  expect(hm10.wires.slice(-2)).toMatchObject([
    { pin: 'RX', end: 'D1 (TX)', inSeries: '1 kΩ', toGround: '2 kΩ' },
    { to: 'ground' },
  ]);
});

test('a D1 mini’s pins are named as printed on it, and numbered by GPIO in the code', () => {
  const build = { project: 'car', board: 'esp8266' };
  expect(
    wiringOf(build)[0]
      .wires.slice(0, 4)
      .map(({ end }) => end),
  ).toEqual(['D1', 'D2', 'D5', 'D6']);
  expect(pinsOf(build)).toEqual({ MOTOR_PINS: [5, 4, 14, 12] });
});

test('the parts list counts equal parts together, and holds every resistor', () => {
  const parts = partsOf({ project: 'arm', board: 'uno' });
  expect(parts).toContainEqual({ name: 'servo', model: 'MG90S', count: 6 });
  expect(parts.filter(({ name }) => name === 'resistor').map(({ model }) => model)).toEqual(['1 kΩ', '2 kΩ']);
});
