import { describe, expect, test } from 'vitest';
import { READY_CONTROLS } from '@/lib/controls/readyControls';
import { PING_LINE } from '@/lib/link/linkLines';
import { CANCEL_CUT_LINE } from '@/lib/link/outbox/owedReleases';
import { joinSketch } from '@/lib/sketch/joinSketch';
import { resolveBindings } from '@/lib/wire/bindings';
import { compileForUno } from './compile';
import { readingsIn } from './readingsIn';
import { startUno } from './simulatedUno';

const car = resolveBindings('car');
const about = (duty) => expect.closeTo(duty, -1);

test.each(READY_CONTROLS)(
  '%s compiles with the real AVR core, and leaves half the RAM free',
  async (project) => {
    const { log } = await compileForUno(joinSketch({ project, board: 'uno' }));
    expect(log).not.toMatch(/sketch\.ino:\d+:\d+: warning/);
    expect(Number(/Global variables use (\d+) bytes/.exec(log)[1])).toBeLessThan(1024);
  },
);

describe('on a simulated ATmega328P', () => {
  test('the car drives, sets its duty, and stops within 750 ms of silence', async () => {
    const uno = await startUno('car');
    expect(uno.baudRate).toBeCloseTo(9600, -2);
    expect(uno.dutyAt('MOTOR_PINS')).toEqual([0, 0, 0, 0]);
    uno.write(`OK+CONN${car.speed.line({ v: 255 })}\r\n${car.forward.line()}\r\n`);
    expect(uno.dutyAt('MOTOR_PINS')).toEqual([255, 0, 255, 0]);
    uno.write(`${car.speed.line({ v: 200 })}\nV:65546\n`);
    expect(uno.dutyAt('MOTOR_PINS')).toEqual([about(200), 0, about(200), 0]);
    uno.write(`${car.back.line()}\n`);
    uno.wait(250);
    uno.write(`${PING_LINE}\n`);
    uno.wait(700);
    expect(uno.dutyAt('MOTOR_PINS')).toEqual([0, about(200), 0, about(200)]);
    uno.wait(20);
    expect(uno.dutyAt('MOTOR_PINS')).toEqual([0, 0, 0, 0]);
    expect(uno.lines).toEqual(expect.arrayContaining(['#hello 250', '#pong', '#stopped']));
  });

  test('the car obeys no line that is ended by byte 0x18', async () => {
    const uno = await startUno('car');
    uno.write(`V:25${CANCEL_CUT_LINE.line}\nF${CANCEL_CUT_LINE.line}\n`);
    expect(uno.dutyAt('MOTOR_PINS')).toEqual([0, 0, 0, 0]);
    uno.write('F\n');
    expect(uno.dutyAt('MOTOR_PINS')).toEqual([about(200), 0, about(200), 0]);
  });

  test('the car misses no line when the wire is full', async () => {
    const uno = await startUno('car');
    for (let v = 0; v < 100; v++) uno.write(`${car.speed.line({ v })}\n${car.left.line()}\n${PING_LINE}\n`);
    expect(uno.dutyAt('MOTOR_PINS')).toEqual([0, about(99), about(99), 0]);
    expect(uno.lines.filter((line) => line === '#pong')).toHaveLength(100);
  });

  test('the relays keep up with commands that come faster than their reports can leave', async () => {
    const uno = await startUno('switches');
    expect(uno.dutyAt('RELAY_PINS')).toEqual([255, 255]);
    uno.write(`${'1\n0\n'.repeat(150)}R2:1\n`);
    expect(uno.dutyAt('RELAY_PINS')).toEqual([255, 0]);
    uno.wait(1000);
    expect(uno.dutyAt('RELAY_PINS')).toEqual([255, 0]);
    expect(readingsIn(uno.lines)).toEqual({ relay1: 0, relay2: 1 });
  });
});
