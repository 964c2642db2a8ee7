import { describe, expect, test } from 'vitest';
import { CANCEL_CUT_LINE } from '@/lib/link/outbox/owedReleases';
import { connect, pairingsOf } from './phones';

/** Where it can, each ends in a long number, so that it is still a command when cut short. */
const COMMANDS = {
  car: 'V:255',
  switches: 'R1:1',
  lights: 'C:255,128,128',
  motor: 'S1:180',
  arm: 'A:180,180,180,180,180,180',
  gamepad: 'JL:100,100',
  voice: 'red',
};
const FRAME_MS = 20;

describe.each(pairingsOf(...Object.keys(COMMANDS)))('$project on $board over $transport', (pairing) => {
  const command = COMMANDS[pairing.project];

  /** No output is so much as written again, and the whole command still works afterwards. */
  async function expectIgnored(sendSpoiled) {
    const { board, phone } = await connect(pairing);
    async function outputs() {
      await board.wait(FRAME_MS);
      return ['duty', 'angle', 'pixel'].map(board.all);
    }
    const before = await outputs();
    await sendSpoiled(phone, board);
    expect(await outputs()).toEqual(before);
    await phone.send(command);
    expect(await outputs()).not.toEqual(before);
  }

  test('never obeys a line that is cut anywhere and ended by byte 0x18', () =>
    expectIgnored(async (phone, board) => {
      for (let length = 0; length <= command.length; length++) {
        const cut = command.slice(0, length);
        for (const ending of ['\n', '\r\n', '\r']) await phone.write(cut + CANCEL_CUT_LINE.line + ending);
        if (pairing.transport !== 'BLE' || cut === '') continue;
        for (const outageMs of [1, 2000]) {
          await phone.write(cut);
          await board.wait(outageMs);
          await phone.send(CANCEL_CUT_LINE.line);
        }
      }
    }));

  test('obeys no part of a line that holds a NUL or is too long', () =>
    expectIgnored((phone) =>
      phone.send(`${command}\0`, `${command}\0x`, `\0${command}`, command.padStart(200)),
    ));
});
