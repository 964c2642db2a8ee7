import { describe, expect, test } from 'vitest';
import { PING_LINE } from '@/lib/link/linkLines';
import { resolveBindings } from '@/lib/wire/bindings';
import { isTurning } from './hostBoard';
import { connect, pairingsOf } from './phones';

const car = resolveBindings('car');
const gamepad = resolveBindings('gamepad');
const motor = resolveBindings('motor');
const arm = resolveBindings('arm');

const motors = (board) => board.at('MOTOR_PINS');
const angles = (board) => board.at('SERVO_PINS', 'angle');

/** Sends each line, and checks what the parts then get. */
async function expectEach({ board, phone }, readParts, steps) {
  for (const [line, expected] of steps) {
    await phone.send(line);
    expect(readParts(board), line).toEqual(expected);
  }
}

describe.each(pairingsOf('car'))('car on $board over $transport', (pairing) => {
  test('drives each way, at the chosen speed', async () => {
    await expectEach(await connect(pairing), motors, [
      [car.speed.line({ v: 255 }), [0, 0, 0, 0]],
      [car.forward.line(), [255, 0, 255, 0]],
      [car.speed.line({ v: 0 }), [0, 0, 0, 0]],
      [car.speed.line({ v: 90 }), [90, 0, 90, 0]],
      [car.back.line(), [0, 90, 0, 90]],
      [car.left.line(), [0, 90, 90, 0]],
      [car.right.line(), [90, 0, 0, 90]],
      [car.stop.line(), [0, 0, 0, 0]],
    ]);
  });

  test('obeys nothing that only looks like a command', async () => {
    const nearMisses = [
      'S1:90',
      'Stop',
      'BB',
      'b',
      'V:',
      'V:256',
      'V:-1',
      'V:1x',
      'V:1,2',
      'V:1.5',
      'V:65546',
      'V:4294967306',
      '',
      `${'x'.repeat(128)}S`,
      `${'x'.repeat(129)}S`,
      'S'.repeat(1000),
    ];
    const lines = [car.forward.line(), ...nearMisses];
    await expectEach(
      await connect(pairing),
      motors,
      lines.map((line) => [line, [200, 0, 200, 0]]),
    );
  });

  test('takes \\r\\n as one line ending', async () => {
    const { board, phone } = await connect(pairing);
    await phone.write(`${car.forward.line()}\r\n`);
    expect(isTurning(board)).toBe(true);
    await phone.write(`${car.stop.line()}\r\n`);
    expect(isTurning(board)).toBe(false);
  });

  test('forgets a pad that was held at speed 0 when the phone was lost', async () => {
    const { board, phone } = await connect(pairing);
    await phone.send(car.speed.line({ v: 0 }), car.forward.line());
    await board.wait(750);
    await phone.send(car.speed.line({ v: 200 }));
    expect(isTurning(board)).toBe(false);
  });
});

describe.each(pairingsOf('gamepad'))('gamepad on $board over $transport', (pairing) => {
  test('the left stick and the arrows drive, and the buttons set the speed', async () => {
    await expectEach(await connect(pairing), motors, [
      [gamepad.leftStick.line({ x: 0, y: 50 }), [100, 0, 100, 0]],
      [gamepad.leftStick.line({ x: 100, y: 100 }), [200, 0, 0, 0]],
      [gamepad.leftStick.line({ x: -100, y: 0 }), [0, 200, 200, 0]],
      [gamepad.leftStick.line({ x: 0, y: 0 }), [0, 0, 0, 0]],
      [gamepad.back.line(), [0, 200, 0, 200]],
      [gamepad.a.line(), [0, 110, 0, 110]],
      [gamepad.b.line(), [0, 150, 0, 150]],
      [gamepad.x.line(), [0, 200, 0, 200]],
      [gamepad.y.line(), [0, 255, 0, 255]],
      [gamepad.stop.line(), [0, 0, 0, 0]],
    ]);
  });

  test('the right stick aims', async () => {
    await expectEach(await connect(pairing), angles, [
      [gamepad.rightStick.line({ x: -100, y: 100 }), [0, 180]],
      ['JR:0,101', [0, 180]],
      ['JR:0', [0, 180]],
      [gamepad.rightStick.line({ x: 0, y: 0 }), [90, 90]],
    ]);
  });
});

describe.each(pairingsOf('motor'))('motor on $board over $transport', (pairing) => {
  test('turns both ways, and a servo command does not stop it', async () => {
    await expectEach(await connect(pairing), motors, [
      [motor.reverse.line(), [0, 0]],
      [motor.speed.line({ v: 120 }), [0, 120]],
      [motor.servo1.line({ v: 90 }), [0, 120]],
      [motor.forward.line(), [120, 0]],
      [motor.speed.line({ v: 0 }), [0, 0]],
    ]);
  });

  test('turns each servo alone', async () => {
    await expectEach(await connect(pairing), angles, [
      [motor.servo1.line({ v: 0 }), [0, 90, 90, 90]],
      [motor.servo2.line({ v: 180 }), [0, 180, 90, 90]],
      [motor.servo3.line({ v: 33 }), [0, 180, 33, 90]],
      [motor.servo4.line({ v: 44 }), [0, 180, 33, 44]],
      ...['S0:10', 'S5:10', 'S1:181'].map((line) => [line, [0, 180, 33, 44]]),
    ]);
  });
});

test.each(pairingsOf('arm'))(
  'arm on $board over $transport takes whole poses and holds them',
  async (pairing) => {
    const { board, phone } = await connect(pairing);
    expect(angles(board)).toEqual([90, 90, 90, 90, 90, 90]);
    await phone.send(arm.pose.line({ a1: 180, a2: 170, a3: 160, a4: 150, a5: 140, a6: 0 }));
    await phone.send('A:1,2,3,4,5', 'A:1,2,3,4,5,6,7', 'A:1,2,3,4,5,181', 'A:1,2,,4,5,6');
    await board.wait(10_000);
    expect(angles(board)).toEqual([180, 170, 160, 150, 140, 0]);
  },
);

test.each(pairingsOf('gamepad', 'motor').filter(({ board }) => board === 'esp32Ble'))(
  '$project gives an ESP32’s servos whole PWM timers before the motors take any',
  async (pairing) => {
    const { board } = await connect(pairing);
    const names = board.events.map(([name]) => name);
    expect(angles(board).length % 2).toBe(0);
    expect(names.lastIndexOf('angle')).toBeLessThan(names.indexOf('duty'));
  },
);

const STARTS = {
  car: car.forward.line(),
  gamepad: gamepad.leftStick.line({ x: 0, y: 100 }),
  motor: motor.speed.line({ v: 200 }),
};
const SETTINGS = { car: car.speed.line({ v: 99 }), gamepad: gamepad.y.line(), motor: motor.reverse.line() };

describe.each(pairingsOf(...Object.keys(STARTS)))(
  'losing the phone: $project on $board over $transport',
  (pairing) => {
    async function startTurning() {
      const { board, phone } = await connect(pairing);
      await phone.send(STARTS[pairing.project]);
      expect(isTurning(board)).toBe(true);
      return { board, phone };
    }

    test('runs while pinged, stops within 750 ms of silence, and waits for a new command', async () => {
      const { board, phone } = await startTurning();
      await phone.pingFor(3000);
      await board.wait(700);
      expect(isTurning(board)).toBe(true);
      await board.wait(50);
      expect(isTurning(board)).toBe(false);
      await phone.send(PING_LINE, SETTINGS[pairing.project], PING_LINE);
      expect(phone.read().filter((line) => line === '#stopped')).toHaveLength(1);
      expect(isTurning(board)).toBe(false);
      await phone.send(STARTS[pairing.project]);
      expect(isTurning(board)).toBe(true);
    });

    test('takes commands as signs of life, but not noise', async () => {
      const { board, phone } = await startTurning();
      for (const line of [SETTINGS[pairing.project], 'ERROR']) {
        await board.wait(700);
        await phone.send(line);
      }
      expect(isTurning(board)).toBe(true);
      await board.wait(50);
      expect(isTurning(board)).toBe(false);
    });

    test('says nothing of a silence at rest', async () => {
      const { board, phone } = await connect(pairing);
      await board.wait(2000);
      await phone.send(PING_LINE);
      expect(phone.read()).not.toContain('#stopped');
    });

    test('keeps time when the clock wraps after 49 days', async () => {
      const { board, phone } = await connect(pairing);
      await board.act('setClock', 2 ** 32 - 300);
      await phone.send(STARTS[pairing.project]);
      await board.wait(700);
      expect(isTurning(board)).toBe(true);
      await board.wait(50);
      expect(isTurning(board)).toBe(false);
    });

    if (pairing.transport !== 'HTTP') {
      test('stops at once when told that the phone left, and takes an owed release on its return', async () => {
        const { board, phone } = await startTurning();
        await phone.leave();
        expect(isTurning(board)).toBe(false);
        await phone.connect();
        await phone.send(car.stop.line(), STARTS[pairing.project]);
        expect(phone.read()).toContain('#hello 250');
        expect(isTurning(board)).toBe(true);
      });
    }
  },
);
