import { describe, expect, it } from 'vitest';
import cases from '../../../test/cases/hosts.json';
import { parseAddress } from './host';

describe('parseAddress', () => {
  it.each(cases.entries)('reads %j', (typed, expected) => {
    expect(parseAddress(typed)).toEqual(expected ?? { problem: expect.stringMatching(/^devices\.host\./) });
  });

  it.each([
    ['１９２。１６８．４．１', { host: '192.168.4.1' }],
    ['\u200f١٩٢.١٦٨.٤.١', { host: '192.168.4.1' }],
    ['garage.local.', { host: 'garage.local' }],
    ['ESP_3F2A1B', { host: 'esp_3f2a1b' }],
    ['esp32:81/Robot', { host: 'esp32', port: 81, path: '/Robot' }],
    [
      'HTTPS://Home.example.org:8443/cmd',
      { host: 'home.example.org', port: 8443, protocol: 'http', tls: true },
    ],
  ])('reads %j as its clean form', (typed, expected) => {
    expect(parseAddress(typed)).toEqual(expected);
  });

  it.each([
    ['', 'required'],
    ['my board', 'spaces'],
    ['192,168,1,50', 'commas'],
    ['192.168.001.010', 'leadingZero'],
    ['0x7f.1', 'notIPv4'],
    ['3232235777', 'notIPv4'],
    ['a..b', 'notName'],
    ['küche.local', 'notName'],
    ['a\\b', 'notName'],
    ['mqtt://esp32', 'scheme'],
    ['user@esp32', 'login'],
    ['ws://esp32/ws?token=abc', 'query'],
    ['[fe80::1]', 'ipv6'],
    ['esp32:', 'port'],
    ['http://esp32/led', 'httpPath'],
  ])('names the cause for %j', (typed, cause) => {
    expect(parseAddress(typed)).toEqual({ problem: `devices.host.${cause}` });
  });
});
