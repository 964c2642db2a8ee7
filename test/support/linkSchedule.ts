import * as fc from 'fast-check';
import { LINK_KINDS } from './linkRig';
import { connectedRig, settled, wait } from './linkTest';

const UNACKNOWLEDGED = ['hm10', 'microbit', 'ws'];
const PAD_RELEASE = { control: 'pad', isRelease: true };

const step = (weight, act, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    act: fc.constant(act),
    ...fields,
    thenMs: fc.oneof(fc.constant(0), fc.nat(20), fc.nat(120)),
  }),
});
const padding = fc.oneof(fc.constant(0), fc.nat(25), fc.nat(100));

/** What fingers, the user and the radio do to one link, and when. */
export const schedules = fc.record({
  kind: fc.constantFrom(...LINK_KINDS),
  os: fc.constantFrom('ios', 'android'),
  roundTripMs: fc.integer({ min: 1, max: 100 }).map((half) => half * 2),
  pingIntervalMs: fc.constantFrom(undefined, 250),
  steps: fc.array(
    fc.oneof(
      step(5, 'command', { padding }),
      step(4, 'press'),
      step(8, 'move', { control: fc.constantFrom('left', 'right'), padding }),
      step(6, 'lift', { control: fc.constantFrom('pad', 'left', 'right') }),
      step(4, 'slide', { padding }),
      step(3, 'idle', { ms: fc.integer({ min: 500, max: 4000 }) }),
      step(2, 'failWrites', { fault: fc.constantFrom(401, 401, 'hang') }),
      step(3, 'recover'),
      ...['leaveApp', 'drop', 'leaveRange', 'reconnect'].map((act) => step(1, act)),
    ),
    { maxLength: 40, size: 'max' },
  ),
});

/** Gives every line a number, so that what the board obeyed can be traced to what was asked for. */
class Player {
  asked = new Map([['S', PAD_RELEASE]]);
  gestures = new Map();
  lastId = 0;

  constructor(rig, schedule) {
    Object.assign(this, rig, { schedule });
    const { events } = rig.link;
    events.on('sent', (line) => line !== 'S' && (this.asked.get(line).sentAt = performance.now()));
    events.on('unsent', (line) => line !== 'S' && (this.asked.get(line).wasReported = true));
    events.on('status', ({ state, retry }) => {
      if (state !== 'connected') this.lastValue = undefined;
      if (retry === 1) this.noteAnnouncedDrop();
    });
  }

  noteAnnouncedDrop() {
    if (!UNACKNOWLEDGED.includes(this.schedule.kind)) return;
    const deadSince = (this.leftRangeAt ?? performance.now()) - this.schedule.roundTripMs / 2;
    for (const record of this.asked.values()) record.wentIntoAnnouncedDrop ||= record.sentAt >= deadSince;
  }

  newLine(fields, padding = 0) {
    const id = ++this.lastId;
    const line = `${fields.isRelease ? 'stop' : (fields.control ?? 'command')}${id}${'.'.repeat(padding)};`;
    const record = { ...fields, id, line };
    this.asked.set(line, record);
    return record;
  }

  command({ padding }) {
    const record = this.newLine({ isCommand: true }, padding);
    this.link.command(record.line).then((outcome) => (record.outcome = outcome));
  }

  press() {
    const record = this.newLine({ isCommand: true, control: 'pad', gesture: ++this.lastId });
    this.link.hold('pad', 'S');
    this.link.press('pad', record.line).then((outcome) => (record.outcome = outcome));
  }

  move({ control, padding }) {
    if (this.link.status.state !== 'connected') return;
    if (!this.gestures.has(control)) {
      const gesture = ++this.lastId;
      this.gestures.set(control, gesture);
      this.link.hold(control, this.newLine({ control, gesture, isRelease: true }, padding).line);
    }
    this.link.value(control, this.newLine({ control, gesture: this.gestures.get(control) }, padding).line);
  }

  lift({ control }) {
    this.gestures.delete(control);
    this.link.release(control);
  }

  slide({ padding }) {
    const record = this.newLine({ control: 'slider' }, padding);
    if (this.link.status.state === 'connected') this.lastValue = record;
    this.link.value('slider', record.line);
  }

  idle({ ms }) {
    return wait(ms);
  }

  leaveApp() {
    this.link.setActive(false);
    this.link.setActive(true);
  }

  failWrites({ fault }) {
    this.ble.faults.write = fault;
    this.network.respond = () => new Response(null, { status: 503 });
  }

  drop() {
    this.board.dropLink();
  }

  leaveRange() {
    this.leftRangeAt ??= performance.now();
    this.board.isInRange = false;
  }

  /** Packets were lost out of range, so that connection cannot go on. */
  async recover() {
    this.ble.faults = {};
    this.network.respond = undefined;
    if (this.board.isInRange) return;
    this.drop();
    await wait(0);
    this.board.isInRange = true;
    this.leftRangeAt = undefined;
  }

  /** On a link that is alive: a dead one that is closed on purpose gives no hint that anything was lost. */
  async reconnect() {
    if (!this.board.isInRange) return;
    await wait(0);
    await settled(this.link.disconnect());
    await wait(this.schedule.roundTripMs);
    this.link.connect(this.endpoint);
  }
}

/** Plays a schedule, lifts every finger, mends the link, and gives what came of it. */
export async function playSchedule(schedule) {
  const { kind, os, roundTripMs, pingIntervalMs, steps } = schedule;
  const rig = await connectedRig(kind, { os, roundTripMs, sketch: { pingIntervalMs } });
  const { link, board, ble, network } = rig;
  const player = new Player(rig, schedule);
  link.events.on('rest', () => player.gestures.clear());
  for (const { act, thenMs, ...details } of steps) {
    const acting = player[act](details);
    if (acting) await acting;
    if (thenMs > 0) await wait(thenMs);
  }

  for (const control of ['pad', 'left', 'right']) player.lift({ control });
  await player.recover();
  for (let lines = -1; lines !== board.received.length || link.status.state !== 'connected';) {
    lines = board.received.length;
    await rig.connect();
    await wait(3500);
  }
  const { asked, lastValue } = player;
  await settled(link.disconnect());
  network.dropLink();
  await wait(500);
  return {
    commands: [...asked.values()].filter(({ isCommand }) => isCommand),
    obeyed: board.received.map((line) => asked.get(line)),
    heard: board.sketch.heard.filter((line) => line !== '#ping'),
    lastValue,
    lostBytes: board.wire?.lostBytes ?? 0,
    openHandles: ble.openHandles + network.openHandles,
  };
}
