import { afterEach, describe, expect, test, vi } from 'vitest';
import { Link } from '@/lib/link/link';
import { MemoryTransport } from '../support/memoryTransport';
import { startBoard, WIFI } from './hostBoard';
import { pairingsOf } from './phones';

const STEP_MS = 10;
const KINDS = { BLE: 'ble', WebSocket: 'ws', HTTP: 'http' };

afterEach(() => vi.useRealTimers());

/** The app's real link and a sketch, on one clock. While `air.isBlocked`, neither hears the other. */
async function join(pairing, { token = WIFI.token, lineEnding = '\n' } = {}) {
  const board = await startBoard(pairing);
  const phone = new pairing.PhoneKind(board);
  const kind = KINDS[pairing.transport];
  const air = { isBlocked: false, lines: [] };
  const write = async (line) => void air.lines.push(line);
  const transport = Object.assign(new MemoryTransport(), { kind, write });
  vi.useFakeTimers();
  const link = new Link({ lineEnding: () => lineEnding, routeTo: () => ({ transport }) });

  async function pass(ms) {
    for (let passed = 0; passed < ms; passed += STEP_MS) {
      await vi.advanceTimersByTimeAsync(STEP_MS);
      for (const line of air.lines.splice(0)) if (!air.isBlocked) await phone.write(line);
      await board.wait(STEP_MS);
      if (!air.isBlocked) phone.read().forEach((line) => transport.print(line));
    }
  }

  const wifi = { transport: 'wifi', protocol: kind, host: 'localhost', port: 80, path: '/', token };
  void link.connect(kind === 'ble' ? { transport: 'ble', bleId: 'sketch' } : wifi);
  if (kind === 'ws') await board.act('socket', 0, 'open');
  if (kind === 'http') await phone.connect();
  await pass(1100);
  return { link, air, pass, motors: () => board.at('MOTOR_PINS') };
}

describe.each(pairingsOf('car'))('the app’s link and the car on $board over $transport', (pairing) => {
  test.each(['\n', '\r\n', ''])(
    'a held pad drives until it is let go, with %j as line ending',
    async (lineEnding) => {
      const { link, pass, motors } = await join(pairing, { lineEnding });
      link.hold('drive', 'S');
      void link.press('drive', 'F');
      await pass(5000);
      expect(link.status.state).toBe('connected');
      expect(motors()).toEqual([200, 0, 200, 0]);
      link.release('drive');
      await pass(STEP_MS);
      expect(motors()).toEqual([0, 0, 0, 0]);
    },
  );

  test('a second out of range stops the car, and the app hears of it', async () => {
    const { link, air, pass, motors } = await join(pairing);
    const onRest = vi.fn();
    link.events.on('rest', onRest);
    void link.command('F');
    await pass(100);
    air.isBlocked = true;
    await pass(1000);
    air.isBlocked = false;
    await pass(500);
    expect(motors()).toEqual([0, 0, 0, 0]);
    expect(onRest).toHaveBeenCalledExactlyOnceWith('boardStopped');
    expect(link.status.state).toBe('connected');
  });

  if (pairing.transport === 'WebSocket') {
    test('a wrong token ends in Access refused', async () => {
      const { link } = await join(pairing, { token: 'wrong' });
      expect(link.status).toMatchObject({ state: 'failed', lastError: 'accessRefused' });
    });
  }
});
