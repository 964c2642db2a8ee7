import { describe, expect, test } from 'vitest';
import { PROJECTS } from '@/content/projects';
import { resolveBindings } from '@/lib/wire/bindings';
import { connect, pairingsOf } from './phones';
import { readingsIn } from './readingsIn';

const lights = resolveBindings('lights');

describe.each(pairingsOf('switches'))('switches on $board over $transport', (pairing) => {
  const relays = (board) => board.at('RELAY_PINS').map((duty) => ({ 0: 'on', 255: 'off' })[duty]);

  test('starts with both relays off, and says so', async () => {
    const { board, greeting } = await connect(pairing);
    expect(board.at('RELAY_PINS', 'mode')).toEqual([1, 1]);
    expect(relays(board)).toEqual(['off', 'off']);
    expect(readingsIn(greeting)).toEqual({ relay1: 0, relay2: 0 });
  });

  test('switches each relay and reports it', async () => {
    const { board, phone } = await connect(pairing);
    await phone.send('1');
    expect(relays(board)).toEqual(['on', 'off']);
    expect(readingsIn(phone.read())).toEqual({ relay1: 1, relay2: 0 });
    await phone.send('R2:1', 'R1:0', '10', 'R1:2', 'R3:1', 'R2:');
    expect(relays(board)).toEqual(['off', 'on']);
    expect(readingsIn(phone.read())).toEqual({ relay1: 0, relay2: 1 });
  });

  test('keeps its state without the phone, and reports it on its return', async () => {
    const { board, phone } = await connect(pairing);
    await phone.send('R2:1');
    await phone.leave?.();
    await board.wait(60_000);
    expect(relays(board)).toEqual(['off', 'on']);
    phone.read();
    await phone.connect();
    expect(readingsIn(phone.read())).toEqual({ relay1: 0, relay2: 1 });
  });
});

describe.each(pairingsOf('lights'))('lights on $board over $transport', (pairing) => {
  const ORANGE = 0xff8001;
  const frameOf = (board) => ({
    pixels: Object.values(board.latest('pixel')),
    brightness: board.at('STRIP_PIN', 'brightness')[0],
  });
  const distinct = (values) => [...new Set(values)].sort((a, b) => a - b);

  /** Three seconds of an effect, ten frames a second. */
  async function watch(effect) {
    const { board, phone } = await connect(pairing);
    await phone.send(lights.colour.line({ r: 255, g: 128, b: 1 }), lights.brightness.line({ v: 100 }));
    await phone.send(lights[effect].line(), 'E:disco', 'C:1,2', 'C:1,2,256', 'I:300');
    const frames = [];
    while (frames.length < 30) {
      await board.wait(100);
      frames.push(frameOf(board));
    }
    return frames;
  }

  test('is dark until the first command', async () => {
    const { board, phone } = await connect(pairing);
    await phone.pingFor(500);
    expect(distinct(frameOf(board).pixels)).toEqual([0]);
    await phone.send(lights.colour.line({ r: 0, g: 0, b: 255 }));
    await board.wait(20);
    expect(distinct(frameOf(board).pixels)).toEqual([255]);
  });

  test('static holds the colour and brightness', async () => {
    for (const frame of await watch('static')) {
      expect(frame).toEqual({ pixels: Array(30).fill(ORANGE), brightness: 100 });
    }
  });

  test('blink is dark half the time', async () => {
    const colours = (await watch('blink')).flatMap(({ pixels }) => distinct(pixels));
    expect(colours.sort()).toEqual([...Array(15).fill(0), ...Array(15).fill(ORANGE)]);
  });

  test('fade swings between dark and the chosen brightness', async () => {
    const levels = distinct((await watch('fade')).map(({ brightness }) => brightness));
    expect(levels[0]).toBeLessThan(5);
    expect(levels.at(-1)).toBeGreaterThan(95);
    expect(levels.at(-1)).toBeLessThanOrEqual(100);
  });

  test('rainbow gives each LED its own hue, and moves', async () => {
    const [first, second] = await watch('rainbow');
    expect(distinct(first.pixels)).toHaveLength(30);
    expect(second.pixels[0]).not.toBe(first.pixels[0]);
  });

  test('chase moves its dots along by one', async () => {
    const [first, second] = await watch('chase');
    expect(first.pixels.filter(Boolean)).toEqual(Array(6).fill(ORANGE));
    expect(second.pixels.slice(1)).toEqual(first.pixels.slice(0, -1));
  });
});

test.each(pairingsOf('voice'))(
  'voice on $board over $transport obeys what its steps list',
  async (pairing) => {
    const { board, phone } = await connect(pairing);
    const shown = {};
    for (const command of PROJECTS.voice.commands) {
      await phone.send(command, 'redder');
      shown[command] = board.at('LIGHT_PINS');
    }
    expect(shown).toEqual({ red: [255, 0, 0], yellow: [0, 255, 0], green: [0, 0, 255], off: [0, 0, 0] });
    expect(board.at('LIGHT_PINS', 'mode')).toEqual([1, 1, 1]);
  },
);

describe.each(pairingsOf('readings'))('readings on $board over $transport', (pairing) => {
  test('follows the sensor', async () => {
    const { board, phone } = await connect(pairing);
    expect(board.at('SENSOR_PIN', 'mode')).toEqual([0]);
    await phone.pingFor(3000, 3000);
    expect(readingsIn(phone.read())).toEqual({ temp: 23.4, hum: 51 });
    board.climate = { temp: -12.5, hum: 100 };
    await phone.pingFor(3000, 3000);
    expect(readingsIn(phone.read())).toEqual({ temp: -12.5, hum: 100 });
  });

  test('names a silent sensor, and makes up no reading', async () => {
    const { board, phone } = await connect(pairing);
    board.climate = { temp: NaN, hum: NaN };
    await phone.pingFor(3000, 3000);
    const lines = phone.read();
    expect(lines).toContain('The sensor does not answer. Check its wires.');
    expect(readingsIn(lines)).toEqual({});
  });
});
