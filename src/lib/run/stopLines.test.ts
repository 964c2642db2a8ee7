import { expect, test } from 'vitest';
import { sequence } from '../../../test/support/runData';
import { stopLinesOf } from './stopLines';

const stopFor = (commands, overrides = [], changes = {}) =>
  stopLinesOf(sequence('Test', commands, 0, changes), overrides);

test.each([
  [['F', 'S'], ['S']],
  [['V:200'], ['V:0']],
  [['V: 200'], ['V:0']],
  [['D:0'], ['V:0']],
  [
    ['D:1', 'V:90', 'L'],
    ['S', 'V:0'],
  ],
  [['JR:-40,100'], ['JR:0,0']],
  [['1', 'FAN', 'b', 'S1:90', 'A:1,2,3,4,5,6', 'TV:3', 'V:'], []],
])('%j is stopped by %j', (commands, stop) => {
  expect(stopFor(commands)).toEqual(stop);
});

test('follows the user’s own commands, templates and ranges', () => {
  const overrides = [
    { controlId: 'car', button: 'forward', command: 'go' },
    { controlId: 'car', button: 'stop', command: 'halt' },
    { controlId: 'motor', button: 'speed', command: '{"m1":{v}}', range: { min: 1000, max: 2000 } },
    { controlId: 'gamepad', button: 'a', command: 'pump', release: 'dry' },
  ];
  expect(stopFor(['go', '{"m1": 1500}', 'pump'], overrides)).toEqual(['halt', '{"m1":1000}', 'dry']);
});

test('a motor with a signed range stops at zero, not at full speed in reverse', () => {
  const signed = { controlId: 'motor', button: 'speed', command: 'M{v}', range: { min: -255, max: 255 } };
  expect(stopFor(['M-120'], [signed])).toEqual(['M0']);
});

test('the user’s own stop command does not displace the car’s, unless they ask for that', () => {
  expect(stopFor(['F'], [], { stopCommand: 'LED:0' })).toEqual(['S', 'LED:0']);
  expect(stopFor(['F'], [], { stopCommand: 'S' })).toEqual(['S']);
  expect(stopFor(['F'], [], { stopCommand: 'X', autoStop: false })).toEqual(['X']);
});
