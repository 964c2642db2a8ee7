import * as avr from 'avr8js';
import { joinSketch } from '@/lib/sketch/joinSketch';
import { compileForUno } from './compile';
import { wiredPins } from './hostBoard';

const CLOCK_HZ = 16e6;
const FLASH_BYTES = 32 * 1024;
const RAM_BYTES = 2048;
/** A start bit, eight bits and a stop bit at 9600 baud. */
const BYTE_CYCLES = (CLOCK_HZ * 10) / 9600;

/** An ATmega328P that runs the real flash image, with an HM-10's wire on its serial port. */
export async function startUno(project) {
  const build = { project, board: 'uno' };
  const program = new Uint8Array(FLASH_BYTES);
  program.set((await compileForUno(joinSketch(build))).flash);
  const cpu = new avr.CPU(new Uint16Array(program.buffer), RAM_BYTES);
  const ports = [avr.portDConfig, avr.portBConfig].map((config) => new avr.AVRIOPort(cpu, config));
  for (const config of [avr.timer0Config, avr.timer1Config, avr.timer2Config]) new avr.AVRTimer(cpu, config);
  const serial = new avr.AVRUSART(cpu, avr.usart0Config, CLOCK_HZ);
  const lines = [];
  serial.onLineTransmit = (line) => lines.push(line);

  function runCycles(count) {
    for (const end = cpu.cycles + count; cpu.cycles < end; cpu.tick()) avr.avrInstruction(cpu);
  }

  const wait = (ms) => runCycles((ms * CLOCK_HZ) / 1000);
  const isHigh = (pin) => ports[pin >> 3].pinState(pin % 8) === avr.PinState.High;
  wait(5);

  return {
    lines,
    wait,
    baudRate: serial.baudRate,
    write(text) {
      for (const byte of Buffer.from(text)) {
        serial.writeByte(byte);
        runCycles(BYTE_CYCLES);
      }
    },
    /** The share of 20 ms for which each pin is high, from 0 to 255. */
    dutyAt(group) {
      wait(3);
      const pins = wiredPins(build, group);
      const samples = Array.from({ length: 5100 }, () => {
        runCycles(64);
        return pins.map(isHigh);
      });
      return pins.map(
        (_, index) => (255 * samples.filter((sample) => sample[index]).length) / samples.length,
      );
    },
  };
}
