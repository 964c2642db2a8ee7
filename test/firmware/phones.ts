import { PROJECTS } from '@/content/projects';
import { parseLinkLine, PING_LINE, proofLine } from '@/lib/link/linkLines';
import { startBoard, WIFI } from './hostBoard';

const BLE_CHUNK = /[\s\S]{1,20}/g;

/** The app's end of one transport. */
class Phone {
  readLength = 0;

  constructor(board, id = 0) {
    this.board = board;
    this.id = id;
  }

  /** The lines that have arrived since the last call. */
  read() {
    const text = this.received().slice(this.readLength);
    this.readLength += text.length;
    return text.split('\n').slice(0, -1);
  }

  async send(...lines) {
    for (const line of lines) await this.write(`${line}\n`);
  }

  async pingFor(ms, intervalMs = 250) {
    for (let passed = 0; passed < ms; passed += intervalMs) {
      await this.board.wait(intervalMs);
      await this.send(PING_LINE);
    }
  }
}

class BlePhone extends Phone {
  /** Listens until the board calls out. */
  async connect() {
    this.read();
    for (let ms = 0; ms < 4000 && !this.received().includes('#hello', this.readLength); ms += 50) {
      await this.board.wait(50);
    }
  }

  async write(text) {
    for (const chunk of text.match(BLE_CHUNK)) await this.board.act(this.writeAction, chunk);
  }
}

class Hm10Phone extends BlePhone {
  writeAction = 'serial';
  received = () => this.board.all('serial').join('');
  leave = () => this.write('OK+LOST');
}

class Esp32BlePhone extends BlePhone {
  writeAction = 'bleWrite';
  received = () => this.board.all('notify').join('');
  leave = () => this.board.act('bleDrop');
}

export class SocketPhone extends Phone {
  own = (event) => this.board.all(event).filter(([id]) => id === String(this.id));
  received = () =>
    this.own('socketText')
      .map(([, text]) => text)
      .join('');
  wasClosed = () => this.own('socketClosed').length > 0;
  write = (text) => this.board.act('socket', this.id, 'text', text);
  leave = () => this.board.act('socket', this.id, 'close');

  /** Gives the board's challenge. */
  async open() {
    this.read();
    await this.board.act('socket', this.id, 'open');
    return parseLinkLine(this.read()[0]).nonce;
  }

  async connect(token = WIFI.token) {
    await this.send(proofLine(token, await this.open()));
  }
}

export class HttpPhone extends Phone {
  bodies = '';
  received = () => this.bodies;
  connect = () => this.write('');

  async request(command, authorization = `Bearer ${WIFI.token}`, method = 'GET') {
    const events = await this.board.act('http', method, 100 + this.id, authorization, command);
    const [, status, body] = events.find(([name]) => name === 'reply');
    const headers = events.filter(([name]) => name === 'header').map((event) => event.slice(1));
    return { status: Number(status), body, headers: Object.fromEntries(headers) };
  }

  async write(text) {
    const { body } = await this.request(text.trimEnd());
    this.bodies += body;
  }
}

const WIFI_PHONES = { WebSocket: SocketPhone, HTTP: HttpPhone };
const PHONES = {
  uno: { BLE: Hm10Phone },
  esp32Ble: { BLE: Esp32BlePhone },
  esp32Wifi: WIFI_PHONES,
  esp8266: WIFI_PHONES,
};

/** Every board that these projects offer, over every transport that it serves. */
export function pairingsOf(...projects) {
  return projects.flatMap((project) =>
    PROJECTS[project].boards.flatMap((board) =>
      Object.entries(PHONES[board]).map(([transport, PhoneKind]) => ({
        project,
        board,
        transport,
        PhoneKind,
      })),
    ),
  );
}

export async function connect({ project, board: boardId, PhoneKind }, options) {
  const board = await startBoard({ project, board: boardId }, options);
  const phone = new PhoneKind(board);
  await phone.connect();
  return { board, phone, greeting: phone.read() };
}
