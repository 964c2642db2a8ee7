import { expect, test, vi } from 'vitest';
import { memoryContext } from '../../test/support/memoryContext';
import { numberedCommands, sequence } from '../../test/support/runData';
import { openSequences } from './sequences';

async function openWith(item, options) {
  const context = await memoryContext({ stored: { sequences: { items: [item] } }, ...options });
  return { ...context, sequences: await openSequences(context) };
}

test('neither adding nor undo makes a 201st step', async () => {
  const long = sequence('Long', numberedCommands(200), 0);
  const { sequences, notices } = await openWith(long);
  sequences.deleteStep('long', long.steps[0]);
  const { undo } = notices.getState().latest;
  sequences.placeStep('long', { id: 'x', command: 'X', waitMs: 0 }, 0);
  sequences.placeStep('long', { id: 'y', command: 'Y', waitMs: 0 }, 0);
  undo();
  const commands = sequences.getState().items[0].steps.map(({ command }) => command);
  expect(commands).toEqual(numberedCommands(200).with(0, 'X'));
  expect(notices.getState().latest.key).toBe('autoRun.full');
});

test('deleting the sequence that runs stops it', async () => {
  const drive = sequence('Drive', ['F', 'L'], 60_000);
  const { sequences, runs, transport } = await openWith(drive);
  sequences.run(drive);
  sequences.delete(drive);
  await vi.waitFor(() => expect(transport.written).toEqual(['F', 'S']));
  expect(runs.getState().run.end).toBe('stopped');
});

test('a step with a wait past the limit is dropped on opening, and the rest are kept', async () => {
  const stored = sequence('Slow', ['A', 'B'], 600_000);
  stored.steps[0].waitMs += 1;
  const { sequences } = await openWith(stored, { onStorageProblem: vi.fn() });
  expect(sequences.getState().items[0].steps).toEqual([stored.steps[1]]);
});
