import * as v from 'valibot';
import type { StoreApi } from 'zustand/vanilla';
import { newId } from '@/lib/ids';
import {
  MAX_SWITCHES,
  needsOffCommand,
  switchSchema,
  type SwitchForm,
  type SwitchItem,
} from '@/lib/switches/switch';
import type { StoreContext } from './context';
import { limitTo, listActions } from './listActions';

interface LiveSwitches {
  /** Flips whose commands are still on their way, oldest first. They are shown, but not yet saved. */
  flips: Pick<SwitchItem, 'id' | 'state'>[];
  /** The switches whose state is the board's own word. */
  confirmedIds: string[];
}

interface Reports {
  latest: ReadonlyMap<string, { value: number; at: number; live: boolean }>;
}

export function isShownOn({ flips }: LiveSwitches, { id, state }: SwitchItem): boolean {
  return flips.filter((flip) => flip.id === id).at(-1)?.state ?? state;
}

export async function openSwitches({ vault, link, notices }: StoreContext) {
  const live: LiveSwitches = { flips: [], confirmedIds: [] };
  const checkRoom = limitTo(MAX_SWITCHES, 'switches.full', notices);
  const store = await vault.open(
    {
      name: 'switches',
      version: 1,
      schema: v.object({ items: v.array(switchSchema) }),
      defaults: { items: [] },
    },
    live,
  );
  const list = listActions(
    () => store.getState().items,
    (items) => store.setState({ items }),
    checkRoom,
  );

  // A report says nothing of a command that was written after it, nor of a later connection.
  const commandedAt = new Map<string, number>();
  let connectedAt = 0;
  let reports: Reports['latest'] = new Map();

  function applyReports(items = store.getState().items): void {
    const confirmedIds: string[] = [];
    const reported = items.map((item) => {
      const report = reports.get(item.readingKey);
      if (!report?.live || report.at < Math.max(connectedAt, commandedAt.get(item.id) ?? 0)) return item;
      confirmedIds.push(item.id);
      const state = report.value !== 0;
      return state === item.state ? item : { ...item, state };
    });
    const before = store.getState();
    if (reported.some((item, index) => item.state !== before.items[index]?.state))
      store.setState({ items: reported });
    if (String(confirmedIds) !== String(before.confirmedIds)) store.setState({ confirmedIds });
  }

  link.events.on('sent', (line) => {
    for (const { id, onCmd, offCmd } of store.getState().items) {
      if (line === onCmd || line === offCmd) commandedAt.set(id, Date.now());
    }
  });
  link.events.on('status', ({ state }) => {
    // A board may report as it greets, before the link counts as connected.
    if (state !== 'connected') connectedAt = Date.now();
    applyReports();
  });

  async function flip({ id, label, onCmd, offCmd }: SwitchItem, state: boolean): Promise<void> {
    const sending = link.command(state ? onCmd : offCmd);
    const mine = { id, state };
    store.setState(({ flips }) => ({ flips: [...flips, mine] }));
    if ((await sending) === 'written') {
      applyReports(store.getState().items.map((item) => (item.id === id ? { ...item, state } : item)));
    } else {
      // Takes the place of the link's notice, which has the cause but knows no switch by name.
      const detail = notices.getState().latest?.detail;
      notices.show({ tone: 'danger', key: 'switches.notSwitched', params: { name: label }, detail });
    }
    store.setState(({ flips }) => ({ flips: flips.filter((other) => other !== mine) }));
  }

  return Object.assign(store, {
    checkRoom,
    remove: list.remove,
    reorder: list.reorder,
    /** Without an id, adds a switch. */
    save(form: SwitchForm, id?: string): void {
      if (id) list.update(id, form);
      else list.put({ ...form, id: newId(), state: false });
      applyReports();
    },
    toggle: (item: SwitchItem) => flip(item, !isShownOn(store.getState(), item)),
    async allOff(): Promise<void> {
      const state = store.getState();
      const due = state.items.filter((item) => needsOffCommand(item, isShownOn(state, item)));
      await Promise.all(due.map((item) => flip(item, false)));
    },
    /** Keeps each switch that has a reading key in step with these readings. */
    follow(readings: Pick<StoreApi<Reports>, 'getState' | 'subscribe'>): void {
      const read = () => {
        reports = readings.getState().latest;
        applyReports();
      };
      read();
      readings.subscribe(read);
    },
  });
}
