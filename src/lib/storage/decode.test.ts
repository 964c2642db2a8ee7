import * as fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { decode } from './decode';

const pose = v.object({ id: v.string(), angles: v.tuple([v.number(), v.number()]) });
const topic = {
  name: 'sample',
  version: 1,
  schema: v.object({
    poses: v.pipe(v.array(pose), v.maxLength(3)),
    groups: v.array(v.object({ name: v.string(), poses: v.array(pose) })),
    latest: v.record(v.string(), v.number()),
    pair: v.tuple([v.number(), v.number()]),
    speed: v.number(),
  }),
  defaults: { poses: [], groups: [], latest: {}, pair: [0, 0], speed: 100 },
};
const [a, b, c, d] = [...'abcd'].map((id) => ({ id, angles: [1, 2] }));
const read = (data, version = 1, changes = {}) =>
  decode({ ...topic, ...changes }, JSON.stringify({ version, data }));
const lost = { data: topic.defaults, problem: 'damaged' };

test('a sound value is read, with defaults for the fields that it lacks', () => {
  expect(read({ poses: [a], stray: 1 })).toEqual({ data: { ...topic.defaults, poses: [a] } });
});

test.each([
  '',
  '{"version":1,"data":{"poses":[',
  'null',
  '[]',
  '{"data":{}}',
  '{"version":0,"data":{}}',
  '{"version":1}',
  '{"version":1,"data":"text"}',
  '{"version":1,"data":[{"id":"a"}]}',
])('%j is damaged', (stored) => {
  expect(decode(topic, stored)).toEqual(lost);
});

test('a newer version is not guessed at', () => {
  expect(read({ poses: [a] }, 2)).toEqual({ data: topic.defaults, problem: 'newerVersion' });
});

test.each([
  ['a bad record', { poses: [a, { id: 7 }, b] }, { poses: [a, b] }],
  ['records that are no objects', { poses: [null, a, 'junk'] }, { poses: [a] }],
  ['a bad number inside a record', { poses: [a, { id: 'x', angles: [1, null] }, b] }, { poses: [a, b] }],
  ['a list past its limit', { poses: [a, b, c, d] }, { poses: [a, b, c] }],
  [
    'a bad inner record',
    { groups: [{ name: 'G', poses: [{}, a] }] },
    { groups: [{ name: 'G', poses: [a] }] },
  ],
  ['a bad entry of a map', { latest: { temp: 1, hum: 'wet' } }, { latest: { temp: 1 } }],
  ['a bad number in a fixed row', { pair: [null, 5] }, {}],
  ['a field of the wrong kind', { poses: 'none' }, {}],
])('%s costs nothing else', (_fault, stored, kept) => {
  expect(read({ speed: 7, ...stored })).toEqual({
    data: { ...topic.defaults, speed: 7, ...kept },
    problem: 'damaged',
  });
});

test('a record that breaks a rule of its whole list is dropped', () => {
  const isFirstOfItsId = ({ id }, index, all) => all.findIndex((other) => other.id === id) === index;
  const schema = v.object({ poses: v.pipe(v.array(pose), v.checkItems(isFirstOfItsId)) });
  expect(read({ poses: [a, a, b] }, 1, { schema })).toEqual({ data: { poses: [a, b] }, problem: 'damaged' });
});

test('whatever stands among sound records, they are kept and the result fits the schema', () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.jsonValue(), (junk, moreJunk) => {
      const { data } = read({ poses: [a, junk, b], groups: moreJunk, latest: junk, pair: moreJunk });
      expect(data.poses).toEqual([a, b]);
      expect(v.is(topic.schema, data)).toBe(true);
    }),
  );
});

describe('migrations', () => {
  const migrations = { 1: ({ pace }) => ({ percent: pace }), 2: ({ percent }) => ({ speed: percent * 2 }) };

  test('run in order, from the stored version on', () => {
    const expected = { data: { ...topic.defaults, speed: 8 } };
    expect(read({ pace: 4 }, 1, { version: 3, migrations })).toEqual(expected);
    expect(read({ percent: 4 }, 2, { version: 3, migrations })).toEqual(expected);
    expect(read({ speed: 8 }, 3, { version: 3, migrations })).toEqual(expected);
  });

  test('one that is missing or throws counts as damage', () => {
    expect(read({ speed: 4 }, 1, { version: 2 })).toEqual(lost);
    expect(read(null, 1, { version: 3, migrations })).toEqual(lost);
  });
});
