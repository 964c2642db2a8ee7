import { once } from 'node:events';
import { connect } from 'node:net';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { WifiBoard } from './wifiBoard';

let board: WifiBoard;
beforeEach(async () => void (board = await WifiBoard.start()));
afterEach(() => board.stop());

const command = (line: string) =>
  fetch(`http://${board.host}:${board.port}/cmd?c=${line}`).then((reply) => reply.text());
const ended = (socket: NodeJS.EventEmitter) =>
  new Promise((resolve) => socket.on('error', resolve).on('close', resolve));

test('a message sent while the board was off is lost', async () => {
  const socket = new WebSocket(`ws://${board.host}:${board.port}`);
  await once(socket, 'open');
  board.powerOff();
  socket.send('F');
  await Promise.all([board.powerOn(), ended(socket)]);
  await command('S');
  expect(board.received).toEqual(['S']);
});

test('a request made while the board was off is lost, even if the server had not yet seen it', async () => {
  board.powerOff();
  const socket = connect(board.port, board.host).resume().end('GET /cmd?c=F HTTP/1.0\r\n\r\n');
  await Promise.all([board.powerOn(), ended(socket)]);
  await command('S');
  expect(board.received).toEqual(['S']);
});

test('what the board had yet to say goes with its power', async () => {
  board.print('temp=1');
  board.powerOff();
  await board.powerOn();
  expect(await command('S')).toBe('');
});
