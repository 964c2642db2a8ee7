import { describe, expect, it } from 'vitest';
import { recordEvents } from '../../../../test/support/linkRig';
import {
  connectedRig,
  holdPad,
  wait,
  waitForState,
  waitUntil,
  withFakeTime,
} from '../../../../test/support/linkTest';
import { connectedLink } from '../../../../test/support/memoryLink';
import { MAX_WAITING_COMMANDS } from './orderedQueue';

withFakeTime();

async function open(traits) {
  const { link, transport } = await connectedLink(traits);
  return { link, transport, written: transport.written, log: recordEvents(link) };
}

describe('commands', () => {
  it('go once, in order, one at a time, and are logged when written', async () => {
    const { link, written, log } = await open({ writeMs: 100 });
    const outcomes = ['1', '1', '0'].map((line) => link.command(line));
    await wait(99);
    expect(log.sent).toEqual([]);
    await wait(1);
    expect(log.sent).toEqual(['1']);
    await wait(200);
    expect(written).toEqual(['1', '1', '0']);
    expect(await Promise.all(outcomes)).toEqual(['written', 'written', 'written']);
  });

  it('are reported and not repeated when they fail', async () => {
    const { link, written, log } = await open({ writeFaults: ['writeFailed'] });
    expect(await Promise.all([link.command('A'), link.command('B')])).toEqual(['failed', 'written']);
    await wait(1000);
    expect(written).toEqual(['B']);
    expect(log.unsent).toEqual([['A', 'writeFailed']]);
  });

  it('are refused past the limit, which a release never is', async () => {
    const { link, written, log } = await open({ writeMs: 1 });
    for (let count = 0; count <= MAX_WAITING_COMMANDS; count += 1) link.command('A');
    expect(await link.command('B')).toBe('cancelled');
    link.stop('drive', 'S');
    await wait(1000);
    expect(log.unsent).toEqual([['B', 'linkTooSlow']]);
    expect(written.slice(-2)).toEqual(['A', 'S']);
  });

  it('end the link when a write misses its deadline', async () => {
    const { link, log } = await open({ writeFaults: ['silence'] });
    const outcomes = Promise.all([link.command('A'), link.command('B')]);
    expect(await waitForState(link, 'reconnecting')).toBe(3000);
    expect(await outcomes).toEqual(['failed', 'cancelled']);
    expect(log.unsent.flat()).toEqual(['A', 'boardSilent', 'B', 'boardSilent']);
  });
});

describe('values', () => {
  it('go at once, then every 50 ms, and the newest wins', async () => {
    const { link, written } = await open();
    for (const speed of [1, 2, 3]) link.value('speed', `V:${speed}`);
    await wait(49);
    expect(written).toEqual(['V:1']);
    await wait(1);
    expect(written).toEqual(['V:1', 'V:3']);
  });

  it('take turns on a slow link', async () => {
    const { link, written } = await open({ writeMs: 70 });
    for (let frame = 0; frame < 42; frame += 1) {
      for (const control of ['a', 'b', 'c']) link.value(control, control);
      await wait(10);
    }
    expect(written.join('')).toBe('abcabc');
  });

  it('are tried again after a failure, so that the last one arrives', async () => {
    const { link, written } = await open({ writeFaults: ['writeFailed', 'writeFailed'] });
    link.value('speed', 'V:9');
    await wait(200);
    expect(written).toEqual(['V:9']);
  });

  it('are not tried again once their control has stopped', async () => {
    const { link, written } = await open({ writeMs: 10, writeFaults: ['writeFailed'] });
    link.value('speed', 'V:9');
    link.stop('speed', 'V:0');
    await wait(500);
    expect(written).toEqual(['V:0']);
  });

  it('are discarded by a command of their own control only', async () => {
    const { link, written } = await open({ writeMs: 10 });
    link.command('busy');
    link.value('colour', 'C:1,1,1');
    link.value('speed', 'V:1');
    link.command('C:0,0,0', { control: 'colour' });
    await wait(500);
    expect(written).toEqual(['busy', 'C:0,0,0', 'V:1']);
  });
});

describe('releases', () => {
  it('overtake waiting values, but no earlier command', async () => {
    const { link, written } = await open({ writeMs: 60 });
    link.hold('left', 'JL:0,0');
    link.value('left', 'JL:1,1');
    link.value('left', 'JL:2,2');
    link.value('right', 'JR:3,3');
    link.command('a');
    link.release('left');
    await wait(500);
    expect(written).toEqual(['JL:1,1', 'a', 'JL:0,0', 'JR:3,3']);
  });

  it('are retried until written, the first time without a timer', async () => {
    const { link, transport, written, log } = await open({ writeFaults: ['writeFailed'] });
    expect(await link.stop('drive', 'S')).toBe('written');
    transport.writeFaults = Array(10).fill('writeFailed');
    link.stop('drive', 'S');
    link.command('after');
    await wait(1000);
    expect(written).toEqual(['S', 'S', 'after']);
    expect(log.unsent).toEqual([]);
  });

  it('end a link that keeps failing, and go first on the next', async () => {
    const { link, transport, transports } = await connectedLink();
    transport.writeFaults = Array(100).fill('writeFailed');
    link.stop('drive', 'S');
    expect(await waitForState(link, 'reconnecting')).toBe(1500);
    await wait(2000);
    expect(transports[1].written).toEqual(['S']);
  });

  it('go once per hold, and not at all for a dismissed one', async () => {
    const { link, written } = await open();
    holdPad(link);
    link.release('drive');
    link.release('drive');
    link.hold('run', 'X');
    link.dismissHold('run');
    link.release('run');
    await wait(100);
    expect(written).toEqual(['F', 'S']);
  });
});

describe('presses', () => {
  it.each([
    [499, ['busy', 'F', 'S'], []],
    [500, ['busy', 'S'], [['F', 'linkTooSlow']]],
  ])('that were let go and waited %i ms give %j', async (writeMs, lines, unsent) => {
    const { link, written, log } = await open({ writeMs });
    link.command('busy');
    holdPad(link);
    link.release('drive');
    await wait(2000);
    expect(written).toEqual(lines);
    expect(log.unsent).toEqual(unsent);
  });

  it('go however late while the finger is still down', async () => {
    const { link, written } = await open({ writeMs: 900 });
    link.command('busy');
    holdPad(link);
    await wait(2000);
    expect(written).toEqual(['busy', 'F']);
  });

  it('build no lag when taps come faster than the link', async () => {
    const { link, written } = await open({ writeMs: 200 });
    for (let tap = 0; tap < 50; tap += 1) {
      holdPad(link);
      await wait(50);
      link.release('drive');
      await wait(50);
    }
    await wait(1000);
    const count = written.length;
    await wait(20_000);
    expect(written).toHaveLength(count);
    expect(written.at(-1)).toBe('S');
  });
});

describe('a serial bridge', () => {
  it('gets at most 700 bytes in any second, and loses none', async () => {
    const { link, board } = await connectedRig('hm10');
    const writes = [];
    link.events.on('sent', (line) => writes.push({ at: performance.now(), bytes: line.length + 1 }));
    for (let frame = 0; frame < 300; frame += 1) {
      for (const line of ['JL:-100,-100', 'JR:-100,-100', 'A:180,180,180,180,180,180'])
        link.value(line, line);
      if (frame % 7 === 0) link.stop('drive', 'S');
      await wait(16);
    }
    const bytesFrom = ({ at: start }) =>
      writes.filter(({ at }) => at >= start && at < start + 1000).reduce((sum, { bytes }) => sum + bytes, 0);
    const busiestSecond = Math.max(...writes.map(bytesFrom));
    expect(busiestSecond).toBeGreaterThan(600);
    expect(busiestSecond).toBeLessThanOrEqual(700);
    expect(board.wire.lostBytes).toBe(0);
  });

  it('is not flooded by long releases behind a long command', async () => {
    const { link, board } = await connectedRig('hm10');
    const lines = ['a', 'b', 'c'].map((letter) => letter.repeat(120));
    link.command(lines[0]);
    link.stop('one', lines[1]);
    link.stop('two', lines[2]);
    await waitUntil(() => board.received.length === 3, 2000);
    expect(board.received).toEqual(lines);
  });
});
