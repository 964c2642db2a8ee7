import * as fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { playSchedule, schedules } from '../../../test/support/linkSchedule';
import { withFakeTime } from '../../../test/support/linkTest';
import { PROPERTY_RUNS } from '../../../test/support/propertyRuns';

withFakeTime();

/** Each takes what was asked for, and the same records in the order in which the board obeyed them. */
const PROMISES = {
  'no lines mix': ({ obeyed }) => obeyed.every(Boolean),

  'no command is repeated or reordered': ({ obeyed }) =>
    obeyed
      .filter(({ isCommand }) => isCommand)
      .every(({ id }, index, all) => index === 0 || id > all[index - 1].id),

  // Where the board acknowledges nothing, the report of a lost command is the drop that follows it.
  'no command is lost unreported': ({ commands, obeyed }) =>
    commands.every(
      (command) => obeyed.includes(command) || command.wasReported || command.wentIntoAnnouncedDrop,
    ),

  'every command learns its true outcome': ({ commands, obeyed }) =>
    commands.every(
      ({ outcome, wasReported = false }) => outcome && wasReported === (outcome !== 'written'),
    ) && obeyed.every(({ outcome }) => outcome !== 'cancelled'),

  'every press ends in its release': ({ obeyed }) =>
    obeyed.every(
      ({ gesture, control }) => !gesture || obeyed.findLast((line) => line.control === control).isRelease,
    ),

  'nothing stale follows a release': ({ obeyed }) =>
    obeyed.every(
      (release, index) =>
        !release.isRelease ||
        !obeyed
          .slice(index)
          .some(
            ({ control, gesture, isRelease }) =>
              control === release.control && !isRelease && gesture <= release.gesture,
          ),
    ),

  'the last value arrives': ({ obeyed, lastValue }) =>
    !lastValue || obeyed.findLast(({ control }) => control === 'slider') === lastValue,

  'no byte is lost on a wire': ({ lostBytes }) => lostBytes === 0,

  'nothing is left open': ({ openHandles }) => openHandles === 0 && vi.getTimerCount() === 0,
};

it('keeps its promises under random input, timing and faults', { timeout: 1_800_000 }, async () => {
  const property = fc.asyncProperty(schedules, async (schedule) => {
    vi.clearAllTimers();
    const result = await playSchedule(schedule);
    const broken = Object.keys(PROMISES).find((name) => !PROMISES[name](result));
    expect(broken, `The board heard ${JSON.stringify(result.heard)}`).toBeUndefined();
  });
  await fc.assert(property, PROPERTY_RUNS);
});
