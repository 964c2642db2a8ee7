import { spawn } from 'node:child_process';
import { createHmac, randomBytes } from 'node:crypto';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { BOARDS } from '@/content/boards';
import { wiringOf } from '@/lib/sketch/circuit';
import { joinSketch } from '@/lib/sketch/joinSketch';
import { compileForHost } from './compile';

/** Everything that could break out of a C string, or that a careless replace would expand. */
export const WIFI = {
  network: 'Café "7" \\ 家1',
  password: '"; /* ??/ $& %s\n#endif\\',
  token: 'to"ken\\ // ??) $1',
};

const GPIO_NUMBERS = Array.from({ length: 40 }, (_, pin) => pin);

/** A sketch that runs on this computer, on a clock that moves only when the test says so. */
class HostBoard {
  /** Everything that the sketch did, as `[name, ...arguments]`. */
  events = [];
  climate = { temp: 23.4, hum: 51 };

  constructor(build, program) {
    this.build = build;
    this.process = spawn(program, { stdio: ['pipe', 'pipe', 'inherit'] });
    this.output = createInterface({ input: this.process.stdout })[Symbol.asyncIterator]();
  }

  answers = {
    random: (count) => randomBytes(Number(count)),
    hmac: (key, text) => createHmac('sha256', key).update(text).digest(),
    measure: (quantity) => this.climate[quantity],
  };

  write(name, args) {
    const hex = args.map(
      (arg) => `x${(Buffer.isBuffer(arg) ? arg : Buffer.from(String(arg))).toString('hex')}`,
    );
    this.process.stdin.write(`${[name, ...hex].join(' ')}\n`);
  }

  /** Does one thing to the board, and gives the events that followed. */
  async act(action, ...args) {
    const start = this.events.length;
    this.write(action, args);
    for (;;) {
      const { value, done } = await this.output.next();
      if (done) throw new Error(`The sketch crashed on ${action}.`);
      const [name, ...words] = value.split(' ');
      const texts = words.map((word) => Buffer.from(word.slice(1), 'hex').toString());
      if (name === 'done') return this.events.slice(start);
      if (name in this.answers) this.write('answer', [this.answers[name](...texts)]);
      else this.events.push([name, ...texts]);
    }
  }

  wait = (ms) => this.act('wait', ms);

  all = (name) => this.events.filter((event) => event[0] === name).map((event) => event.slice(1));

  /** The newest number for each key of an event, such as each pin's `duty`. */
  latest = (name) => Object.fromEntries(this.all(name).map(([key, value]) => [key, Number(value)]));

  /** What the parts get that are wired as the pin table says. */
  at = (group, event = 'duty') => wiredPins(this.build, group).map((pin) => this.latest(event)[pin]);
}

export const isTurning = (board) => board.at('MOTOR_PINS').some((duty) => duty !== 0);

/** Reads pin numbers back from the names that the wiring page shows. */
export function wiredPins(build, group) {
  const { pinName } = BOARDS[build.board].chip;
  return wiringOf(build)
    .flatMap(({ wires }) => wires.filter((wire) => wire.group === group))
    .map(({ end }) => GPIO_NUMBERS.find((pin) => pinName(pin) === end));
}

export async function startBoard(build, { wifi = WIFI, esp32Core } = {}) {
  const program = await compileForHost(joinSketch(build, wifi), BOARDS[build.board].chip, esp32Core);
  const board = new HostBoard(build, program);
  onTestFinished(() => void board.process.stdin.end());
  await board.wait(1);
  return board;
}
