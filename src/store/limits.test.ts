import { expect, test } from 'vitest';
import { MAX_FAVOURITES } from '@/lib/lights/light';
import { MAX_SWITCHES } from '@/lib/switches/switch';
import { MAX_PHRASES } from '@/lib/voice/phrase';
import { memoryServices } from '../../test/support/memoryServices';
import { openApp } from './app';

test.each([
  {
    key: 'switches.full',
    max: MAX_SWITCHES,
    read: ({ switches }) => switches.getState().items,
    add: ({ switches }, n) => switches.save({ label: `Lamp ${n}`, onCmd: '1', offCmd: '0', readingKey: '' }),
    remove: ({ switches }, id) => switches.remove(id),
  },
  {
    key: 'voice.phrases.full',
    max: MAX_PHRASES,
    read: ({ voice }) => voice.getState().phrases,
    add: ({ voice }, n) => voice.put({ id: `p${n}`, phrase: `lamp ${n}`, command: '1' }),
    remove: ({ voice }, id) => voice.remove(id),
  },
  {
    key: 'lights.favourites.full',
    max: MAX_FAVOURITES,
    read: ({ lights }) => lights.getState().favourites,
    add: ({ lights }, n) => lights.addFavourite(`#${100_000 + n}`),
    remove({ lights, notices }, id) {
      lights.removeFavourite(id);
      return notices.getState().latest.undo;
    },
  },
])(
  'an undo after the list has filled up again is refused with $key',
  async ({ key, max, read, add, remove }) => {
    const app = await openApp(memoryServices().services);
    for (let n = 0; n < max; n += 1) add(app, n);
    const undo = remove(app, read(app)[0].id);
    add(app, max);
    undo();
    expect(read(app)).toHaveLength(max);
    expect(app.notices.getState().latest).toEqual({ tone: 'danger', key, params: { max } });
  },
);
