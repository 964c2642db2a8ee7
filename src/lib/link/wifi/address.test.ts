import { expect, it } from 'vitest';
import { isLocalHost, socketUrl } from './address';

it.each([
  '10.0.0.7',
  '172.31.0.2',
  '192.168.4.1',
  '127.0.0.1',
  '169.254.3.4',
  'rover',
  'rover.local',
  'a.home.arpa',
])('%s is local', (host) => expect(isLocalHost(host)).toBe(true));

it.each([
  '203.0.113.5',
  '172.32.0.1',
  '3405803781',
  'local.example',
  '192.168.4.1.example',
  'rover.local.example',
])('%s is outside', (host) => expect(isLocalHost(host)).toBe(false));

it('uses wss with TLS', () => {
  expect(socketUrl({ host: 'http.example', port: 443, tls: true, path: '/ws' })).toBe(
    'wss://http.example:443/ws',
  );
});
