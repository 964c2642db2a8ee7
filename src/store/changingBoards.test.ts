import { expect, test } from 'vitest';
import { holdPad, settled, wait, waitForState, withFakeTime } from '../../test/support/linkTest';
import { memoryContext } from '../../test/support/memoryContext';
import { openReadings } from './readings';
import { openSwitches } from './switches';

withFakeTime();

async function chattyBoard() {
  const context = await memoryContext({ writeMs: 200 });
  const readings = await openReadings(context);
  const switches = await openSwitches(context);
  switches.save({ label: 'Lamp', onCmd: '1', offCmd: '0', readingKey: 'lamp' });
  switches.follow(readings);
  context.transport.printEvery(50, 'temp=23.4,lamp=1');
  await wait(500);
  async function chartAfter(line) {
    context.link.events.emit('received', line, true);
    await wait(200);
    return readings
      .getState()
      .history.get('temp')
      .map(({ value }) => value);
  }
  return { ...context, readings, switches, chartAfter };
}

test('another board shows nothing of the last, not even what that said while it was being stopped', async () => {
  const { link, readings, switches, chartAfter } = await chattyBoard();
  const { tiles } = readings.getState();
  void holdPad(link);
  await settled(link.connect({ transport: 'ble', bleId: 'freezer' }));
  expect(await chartAfter('temp=-18')).toEqual([-18]);
  expect([...readings.getState().latest.keys()]).toEqual(['temp']);
  expect(readings.getState()).toMatchObject({ tiles, lastValues: [{ key: 'temp', value: -18 }] });
  expect(switches.getState().confirmedIds).toEqual([]);
});

test('a chart goes on when the same board comes back', async () => {
  const { link, transport, chartAfter } = await chattyBoard();
  transport.dropLink();
  await waitForState(link, 'connected');
  expect((await chartAfter('temp=24')).slice(-2)).toEqual([23.4, 24]);
});
