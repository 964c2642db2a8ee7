import { expect, it } from 'vitest';
import { EMPTY_SCAN_LIST, withSighting, withUnnamedShown } from './scanList';

const after = (sightings, list = EMPTY_SCAN_LIST) => sightings.reduce(withSighting, list);
const idsOf = ({ rows }) => rows.map(({ bleId }) => bleId);

it('keeps rows in place as signals change, and remembers a name that an advertisement leaves out', () => {
  const { rows } = after([
    { bleId: 'a', name: 'Far', rssi: -90 },
    { bleId: 'b', name: 'Near', rssi: -40 },
    { bleId: 'a', rssi: -30 },
  ]);
  expect(rows).toEqual([
    { bleId: 'a', name: 'Far', rssi: -30 },
    { bleId: 'b', name: 'Near', rssi: -40 },
  ]);
});

it('lists named boards first, and unnamed ones only on request', () => {
  const list = after([
    { bleId: 'far', rssi: -90 },
    { bleId: 'near', rssi: -50 },
    { bleId: 'late', rssi: -60 },
    { bleId: 'named', name: 'HM-10', rssi: -80 },
    { bleId: 'late', name: 'ESP32', rssi: -60 },
  ]);
  expect(idsOf(list)).toEqual(['named', 'late']);
  expect(idsOf(after([{ bleId: 'new', name: 'JDY' }], withUnnamedShown(list)))).toEqual([
    'named',
    'late',
    'near',
    'far',
    'new',
  ]);
});
