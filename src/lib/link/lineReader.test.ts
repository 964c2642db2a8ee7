import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { withFakeTime } from '../../../test/support/linkTest';
import { PROPERTY_RUNS } from '../../../test/support/propertyRuns';
import { LineReader, MAX_LINE_BYTES, MAX_MESSAGE_BYTES } from './lineReader';

withFakeTime();

const bytesOf = (data) => (typeof data === 'string' ? new TextEncoder().encode(data) : Uint8Array.from(data));

function listen() {
  const heard = { whole: [], fragments: [], warnings: [] };
  const reader = new LineReader(
    (text, whole) => heard[whole ? 'whole' : 'fragments'].push(text),
    (code) => heard.warnings.includes(code) || heard.warnings.push(code),
  );
  return { reader, ...heard };
}

/** Feeds notifications to a reader. A number is a pause. */
function stream(parts, { isSerialBridge = false, joinedMidway = false } = {}) {
  const heard = listen();
  heard.reader.startStream(isSerialBridge);
  if (!joinedMidway) heard.reader.caughtUp();
  for (const part of parts) {
    if (typeof part === 'number') vi.advanceTimersByTime(part);
    else heard.reader.pushNotification(bytesOf(part));
  }
  return heard;
}

function message(data, complete) {
  const heard = listen();
  heard.reader.pushMessage(bytesOf(data), complete);
  return heard;
}

describe('a message', () => {
  it.each(['a=1\nb=2', 'a=1\r\nb=2\r\n', 'a=1\rb=2\r', '\n\na=1\0\0b=2\0'])('%j is two lines', (text) => {
    expect(message(text).whole).toEqual(['a=1', 'b=2']);
  });

  it('that was cut short ends in a fragment', () => {
    expect(message('a=1\nb=2', false)).toMatchObject({ whole: ['a=1'], fragments: ['b=2'] });
  });

  it('past the limit is cut, and its last line is no reading', () => {
    const { whole, fragments, warnings } = message('t=12345.6\n'.repeat(MAX_MESSAGE_BYTES));
    expect(new Set(whole)).toEqual(new Set(['t=12345.6']));
    expect(fragments).toEqual(['t=12']);
    expect(warnings).toEqual(['replyTooLarge']);
  });
});

describe('a stream with line endings', () => {
  it('gives the same lines however it is split, delayed and padded', () => {
    const line = fc.string({ unit: fc.constantFrom(...'ab=:.019 °é温🤖'), minLength: 1, maxLength: 40 });
    const packet = fc.record({
      size: fc.integer({ min: 1, max: 20 }),
      nuls: fc.nat(2),
      pauseMs: fc.nat(3000),
    });
    const lines = fc.array(fc.tuple(line, fc.constantFrom('\n', '\r\n', '\r')));
    fc.assert(
      fc.property(
        lines,
        fc.array(packet, { minLength: 1 }),
        fc.boolean(),
        (printed, packets, isSerialBridge) => {
          const bytes = [...bytesOf(printed.flat().join(''))];
          const parts = ['ready\n'];
          for (let index = 0; bytes.length > 0; index += 1) {
            const { size, nuls, pauseMs } = packets[index % packets.length];
            parts.push([...bytes.splice(0, size), ...Array(nuls).fill(0)], pauseMs);
          }
          const whole = ['ready', ...printed.map(([text]) => text)];
          expect(stream(parts, { isSerialBridge })).toMatchObject({ whole, fragments: [], warnings: [] });
        },
      ),
      PROPERTY_RUNS,
    );
  });

  it('waits for an ending that comes within the first second', () => {
    expect(stream(['temp=2', 900, '3.4\n']).whole).toEqual(['temp=23.4']);
  });

  it('distrusts only a first line that was under way when we began to listen', () => {
    const heard = stream(['mp=23', '.4\ntemp=23.5\n'], { joinedMidway: true });
    expect(heard).toMatchObject({ fragments: ['mp=23.4'], whole: ['temp=23.5'] });
  });

  it('cuts a line with no end, and takes up the next', () => {
    const longest = 'x'.repeat(MAX_LINE_BYTES);
    const heard = stream([`${longest}\n`, ...Array(50).fill(longest), 't=1\nt=2\n']);
    expect(heard).toMatchObject({ whole: [longest, 't=2'], fragments: [longest], warnings: ['lineTooLong'] });
  });
});

describe('a stream without line endings', () => {
  it('is a line per notification, from the first on', () => {
    expect(stream(['a=1', 10, 'b=2', 989]).whole).toEqual([]);
    expect(stream(['a=1', 10, 'b=2', 990, 'c=3\0\0'], { joinedMidway: true }).whole).toEqual([
      'a=1',
      'b=2',
      'c=3',
    ]);
  });

  it('is a line per pause from a serial bridge', () => {
    const parts = ['temp=2', 30, '3.4', 400, 'hum=', 30, '52', 530, 'lux=1', 30, '00', 150];
    expect(stream(parts, { isSerialBridge: true }).whole).toEqual(['temp=23.4', 'hum=52', 'lux=100']);
  });

  it('stops trusting notifications once a line ending shows after all', () => {
    expect(stream(['...', 1000, 'ok\ntemp=2', 30, '3.4\n']).whole).toEqual(['...', 'ok', 'temp=23.4']);
  });

  it('holds back a bounded amount while no timer runs', () => {
    expect(stream(Array(MAX_MESSAGE_BYTES).fill('t=1')).whole).toHaveLength(MAX_MESSAGE_BYTES);
  });
});

describe('noise', () => {
  it.each([
    ['between stray letters', Array(6).fill([0xf8, 0x80, 0x80, 0, 0x78, 0])],
    ['without an end', ['\n', ...Array(400).fill([0xfe, 0x98, 0xe6])]],
  ])('%s is blamed on the baud rate', (_name, parts) => {
    expect(stream([...parts, 2000], { isSerialBridge: true }).warnings).toEqual(['noise']);
  });

  it('inside a number makes no reading', () => {
    expect(message([...bytesOf('temp=2'), 0xff, ...bytesOf('.4')]).whole).toEqual([]);
  });

  it('is not a degree sign in Latin-1', () => {
    const heard = message([...bytesOf('temp=23.4'), 0xb0, 0x43]);
    expect(heard).toMatchObject({ whole: ['temp=23.4\ufffdC'], warnings: [] });
  });
});
