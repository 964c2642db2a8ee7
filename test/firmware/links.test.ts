import { describe, expect, test } from 'vitest';
import { BOARDS } from '@/content/boards';
import { READY_CONTROLS } from '@/lib/controls/readyControls';
import { parseAddress } from '@/lib/devices/host';
import { wifiFormValues } from '@/lib/devices/wifiForm';
import { chooseProfile } from '@/lib/link/ble/profiles';
import { parseLinkLine, PING_LINE, proofLine } from '@/lib/link/linkLines';
import { isTurning, startBoard, WIFI } from './hostBoard';
import { connect, HttpPhone, pairingsOf, SocketPhone } from './phones';

const PAIRINGS = pairingsOf(...READY_CONTROLS);
const [HM10_CAR, ESP32_BLE_CAR] = pairingsOf('car');

test.each(PAIRINGS)('$project on $board greets and answers pings over $transport', async (pairing) => {
  const { phone, greeting } = await connect(pairing);
  const pingIntervalMs = ['car', 'gamepad', 'motor'].includes(pairing.project) ? 250 : 3000;
  expect(greeting.map(parseLinkLine)).toContainEqual({ type: 'hello', pingIntervalMs });
  await phone.pingFor(5 * pingIntervalMs, pingIntervalMs);
  expect(phone.read().filter(parseLinkLine)).toEqual(Array(5).fill('#pong'));
});

describe.each([HM10_CAR, ESP32_BLE_CAR])('BLE on $board', (pairing) => {
  test('answers a first command with one greeting', async () => {
    const phone = new pairing.PhoneKind(await startBoard(pairing));
    await phone.send('F', 'S');
    expect(phone.read()).toEqual(['#hello 250']);
  });

  test('reads lines that are split anywhere, or share a packet', async () => {
    const { board, phone } = await connect(pairing);
    for (const character of 'V:123\r\n') await phone.write(character);
    await phone.write('F\nS\nB\n');
    expect(board.at('MOTOR_PINS')).toEqual([0, 123, 0, 123]);
  });

  test('ignores a cut line that the app cancels, and obeys the release behind it', async () => {
    const { board, phone } = await connect(pairing);
    await phone.send('F', 'V:2\x18');
    expect(board.at('MOTOR_PINS')).toEqual([200, 0, 200, 0]);
    await phone.send('S');
    expect(isTurning(board)).toBe(false);
  });

  test('drops half a line that a broken connection left behind, and a line with noise in it', async () => {
    const { board, phone } = await connect(pairing);
    await phone.send('F\0x', '\0F');
    expect(isTurning(board)).toBe(false);
    await phone.write('V:2');
    await board.wait(2000);
    await phone.send('F');
    expect(board.at('MOTOR_PINS')).toEqual([200, 0, 200, 0]);
  });
});

describe('HM-10', () => {
  test.each(['OK+CONN', 'OK+LOSTOK+CONN', 'V:2OK+LOSTOK+CONN', 'OK+CONN\r\n'])(
    'obeys a command after %j',
    async (noise) => {
      const { board, phone } = await connect(HM10_CAR);
      await phone.send(`${noise}F`);
      expect(isTurning(board)).toBe(true);
    },
  );

  test('does not answer a module that answers back', async () => {
    const { phone } = await connect(HM10_CAR);
    await phone.write('ERROR\r\n');
    expect(phone.read()).toEqual([]);
  });

  test('stops in time when the module loses the phone and answers the greeting itself', async () => {
    const { board, phone } = await connect(HM10_CAR);
    await phone.send('F');
    await phone.pingFor(2000);
    phone.read();
    await board.wait(600);
    expect(phone.read()).toEqual(['#hello 250']);
    await phone.write('ERROR\r\n');
    await board.wait(150);
    expect(isTurning(board)).toBe(false);
  });
});

describe.each([2, 3])('ESP32 BLE with the types of core %i', (esp32Core) => {
  test('offers the profile that the app looks for, under the name that the steps give', async () => {
    const board = await startBoard(ESP32_BLE_CAR, { esp32Core });
    const characteristics = board.all('characteristic').map(([serviceUUID, uuid, flags]) => ({
      serviceUUID,
      uuid,
      isWritableWithResponse: Boolean(flags & 2),
      isNotifiable: Boolean(flags & 4),
      isWritableWithoutResponse: Boolean(flags & 32),
    }));
    expect(chooseProfile(characteristics)).toMatchObject({
      write: { serviceUUID: '6e400001-b5a3-f393-e0a9-e50e24dcca9e', isWritableWithoutResponse: true },
      notify: { isNotifiable: true },
    });
    expect(board.all('bleName')).toEqual([[BOARDS.esp32Ble.bleName]]);
  });

  test('does nothing on the Bluetooth task, and advertises again after a drop', async () => {
    const board = await startBoard(ESP32_BLE_CAR, { esp32Core });
    const [first] = await board.act('bleWrite', 'F\n');
    expect(first).toEqual(['callbackReturned']);
    expect(isTurning(board)).toBe(true);
    expect(await board.act('bleDrop')).toContainEqual(['advertise']);
  });
});

const A_COMMAND = {
  car: 'F',
  switches: '1',
  lights: 'C:9,9,9',
  motor: 'V:9',
  arm: 'A:9,9,9,9,9,9',
  gamepad: 'F',
  voice: 'red',
  readings: PING_LINE,
};

test.each(PAIRINGS.filter(({ transport }) => transport === 'HTTP'))(
  '$project on $board does and tells nothing without the token',
  async (pairing) => {
    const board = await startBoard(pairing);
    const command = A_COMMAND[pairing.project];
    const [guesser, hasty, listener] = [0, 1, 2].map((id) => new SocketPhone(board, id));
    const outputs = () => ['duty', 'angle', 'pixel'].map(board.all);
    const before = outputs();

    await guesser.connect('wrong');
    await hasty.open();
    await hasty.send(command);
    await listener.open();
    for (const header of ['', 'Bearer', 'Bearer wrong', `Bearer ${WIFI.token}x`, WIFI.token]) {
      expect(await new HttpPhone(board).request(command, header)).toMatchObject({
        status: 401,
        body: '#denied\n',
      });
    }
    await board.wait(5000);

    expect([guesser, hasty, listener].map((phone) => phone.read())).toEqual([['#denied'], ['#denied'], []]);
    expect([guesser, hasty, listener].map((phone) => phone.wasClosed())).toEqual([true, true, true]);
    expect(outputs()).toEqual(before);
  },
);

test('an ESP8266 sends an HTTP body without waiting for its header to be acknowledged', async () => {
  const board = await startBoard({ project: 'car', board: 'esp8266' });
  expect(board.all('nagle')).toEqual([['off']]);
});

describe.each(['esp32Wifi', 'esp8266'])('Wi-Fi on %s', (boardId) => {
  const build = { project: 'car', board: boardId };

  async function startDriving(PhoneKind) {
    const { board, phone } = await connect({ ...build, PhoneKind });
    await phone.send('F');
    return { board, phone };
  }

  test('joins with exactly the typed name and password, and keeps its radio awake', async () => {
    const board = await startBoard(build);
    expect(board.all('join')).toEqual([[WIFI.network, WIFI.password]]);
    expect(board.all('radioSleep')).toEqual([['off']]);
  });

  test('prints addresses that the form takes, the first of them on its default protocol and port', async () => {
    const board = await startBoard(build);
    const addresses = board.all('serial').map(([line]) => parseAddress(line.trim().split(' ').at(-1)));
    const served = board.all('listen').map(([protocol, port]) => ({ protocol, port: Number(port) }));
    expect(addresses).toMatchObject(served.map((server) => ({ ...server, host: '192.0.2.50' })));
    expect(wifiFormValues()).toMatchObject(served[0]);
  });

  test('rejoins a network that comes back', async () => {
    const board = await startBoard(build);
    await board.act('network', 'down');
    await board.wait(50_000);
    await board.act('network', 'up');
    expect(await board.wait(21_000)).toContainEqual(['serial', expect.stringContaining('ws://192.0.2.50')]);
    expect(await board.wait(60_000)).toEqual([]);
  });

  test('obeys nobody while its token is empty', async () => {
    const board = await startBoard(build, { wifi: { ...WIFI, token: '' } });
    const phone = new SocketPhone(board);
    await phone.connect('');
    expect(phone.read()).toEqual(['#denied']);
    expect(await new HttpPhone(board).request('F', 'Bearer ')).toMatchObject({ status: 401 });
    expect(board.all('serial').join('')).toContain('ACCESS_TOKEN is empty');
  });

  test('obeys nobody when it has no memory left to work out what it expects', async () => {
    const board = await startBoard(build);
    const phone = new SocketPhone(board);
    await phone.open();
    await board.act('exhaustMemory');
    await phone.send('', 'F');
    expect(phone.wasClosed()).toBe(true);
    expect(await new HttpPhone(board).request('F', '')).toMatchObject({ status: 401 });
    expect(isTurning(board)).toBe(false);
  });

  test('trusts neither an old proof nor the next client in a trusted one’s place', async () => {
    const board = await startBoard(build);
    const phone = new SocketPhone(board);
    const proof = proofLine(WIFI.token, await phone.open());
    await phone.write('');
    await phone.send(proof);
    expect(phone.read()).toEqual(['#hello 250']);
    for (const line of ['F', proof]) {
      await phone.open();
      await phone.send(line);
      expect(phone.read()).toEqual(['#denied']);
    }
  });

  test('lets a browser in, and lets nothing be cached', async () => {
    const board = await startBoard(build);
    const phone = new HttpPhone(board);
    const headers = { 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' };
    expect(await phone.request('F', '', 'OPTIONS')).toMatchObject({
      status: 204,
      headers: { ...headers, 'Access-Control-Allow-Headers': 'Authorization' },
    });
    expect(isTurning(board)).toBe(false);
    expect(await phone.request('F', '')).toMatchObject({ status: 401, headers });
    expect(await phone.request('F')).toMatchObject({ status: 200, headers });
  });

  describe.each([SocketPhone, HttpPhone])('with a %o', (PhoneKind) => {
    test('stops in time while a server holds up the loop, and stays stopped', async () => {
      const { board, phone } = await startDriving(PhoneKind);
      await board.act('stall', 750);
      expect(isTurning(board)).toBe(false);
      await phone.send('V:100');
      expect(isTurning(board)).toBe(false);
      expect(phone.read()).toContain('#stopped');
    });

    test('a second phone’s pings do not keep the motors running', async () => {
      const { board } = await startDriving(PhoneKind);
      const onlooker = new PhoneKind(board, 1);
      await onlooker.connect();
      await onlooker.pingFor(750);
      expect(isTurning(board)).toBe(false);
    });

    test('another client’s leaving does not stop them', async () => {
      const { board } = await startDriving(PhoneKind);
      await new SocketPhone(board, PhoneKind === HttpPhone ? 0 : 1).leave();
      expect(isTurning(board)).toBe(true);
    });
  });
});
