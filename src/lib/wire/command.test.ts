import * as v from 'valibot';
import { expect, test } from 'vitest';
import { unpackMessage } from '../text/message';
import { commandSchema } from './command';

test.each([
  ['  F\n', 'F'],
  ['say “hi” ‘there’', `say "hi" 'there'`],
  ['Ｖ：１２', 'V:12'],
  ['V:−٥', 'V:-5'],
  ['run —fast', 'run --fast'],
  ['x'.repeat(120), 'x'.repeat(120)],
])('%j is read as plain ASCII', (typed, command) => {
  expect(v.parse(commandSchema, typed)).toBe(command);
});

test.each([
  ['  ', { key: 'validation.commandRequired' }],
  ['x'.repeat(121), { key: 'validation.tooLong' }],
  ['grün', { key: 'validation.notAscii', params: { character: 'ü' } }],
  ['F\nS', { key: 'validation.notAscii', params: { character: 'U+000A' } }],
])('%j is refused with its cause', (typed, message) => {
  expect(unpackMessage(v.safeParse(commandSchema, typed).issues[0].message)).toMatchObject(message);
});
