import * as v from 'valibot';
import { channelsOf, hexSchema, PURE_COLOURS } from '@/lib/lights/colour';
import { lightSchema, MAX_FAVOURITES, type Effect, type Light } from '@/lib/lights/light';
import type { Outcome } from '@/lib/link/link';
import { BYTE_RANGE, type Bindings } from '@/lib/wire/bindings';
import type { StoreContext } from './context';
import { limitTo, listActions } from './listActions';

const COLOUR = { control: 'lights.colour' };
const BRIGHTNESS = { control: 'lights.brightness' };

interface Unwritten {
  /** Changes whose lines are still on their way, oldest first. They are shown, but not yet saved. */
  unwritten: Partial<Light>[];
}

export function shownLight({ light, unwritten }: { light: Light } & Unwritten): Light {
  return Object.assign({}, light, ...unwritten);
}

export async function openLights({ vault, link, notices }: StoreContext) {
  const live: Unwritten = { unwritten: [] };
  const store = await vault.open(
    {
      name: 'lights',
      version: 1,
      // A favourite's colour is its id.
      schema: v.object({ light: lightSchema, favourites: v.array(v.object({ id: hexSchema })) }),
      defaults: {
        light: { colour: PURE_COLOURS.white, effect: 'static', isOn: true, brightness: BYTE_RANGE.max },
        favourites: [],
      },
    },
    live,
  );
  const favourites = listActions(
    () => store.getState().favourites,
    (items) => store.setState({ favourites: items }),
    limitTo(MAX_FAVOURITES, 'lights.favourites.full', notices),
  );
  let earlierChanges: Promise<unknown> = Promise.resolve();

  /** Shows a change at once, and keeps it, in its turn, unless its line fails. */
  function change(changes: Partial<Light>, sending: Outcome | Promise<Outcome> = 'written'): void {
    store.setState(({ unwritten }) => ({ unwritten: [...unwritten, changes] }));
    earlierChanges = Promise.all([sending, earlierChanges]).then(([outcome]) =>
      store.setState(({ light, unwritten }) => ({
        light: outcome === 'written' ? { ...light, ...changes } : light,
        unwritten: unwritten.slice(1),
      })),
    );
  }

  /** What the screen can do to the light, with these commands. */
  function controlsFor(bindings: Bindings<'lights'>) {
    const shown = () => shownLight(store.getState());
    const colourLine = (colour: string) => bindings.colour.line(channelsOf(colour));
    const setPower = (isOn: boolean) => {
      const line = bindings.brightness.line({ v: isOn ? shown().brightness : 0 });
      change({ isOn }, link.command(line, BRIGHTNESS));
    };
    /** Whoever picks a colour or an effect wants to see it. */
    const wake = () => {
      if (!shown().isOn) setPower(true);
    };

    return {
      setPower,
      wake,
      async setColour(colour: string): Promise<boolean> {
        const sending = link.command(colourLine(colour), COLOUR);
        change({ colour }, sending);
        wake();
        return (await sending) === 'written';
      },
      slideColour: (colour: string) => link.value(COLOUR.control, colourLine(colour)),
      settleColour: (colour: string) => change({ colour }),
      slideBrightness: (level: number) =>
        link.value(BRIGHTNESS.control, bindings.brightness.line({ v: level })),
      settleBrightness: (level: number) =>
        change(level > 0 ? { isOn: true, brightness: level } : { isOn: false }),
      setEffect(effect: Effect): void {
        change({ effect }, link.command(bindings[effect].line()));
        wake();
      },
    };
  }

  return Object.assign(store, {
    controlsFor,
    addFavourite: (colour: string) => favourites.put({ id: colour }),
    removeFavourite(colour: string): void {
      notices.showDeleted(colour, favourites.remove(colour));
    },
  });
}

export type LightControls = ReturnType<Awaited<ReturnType<typeof openLights>>['controlsFor']>;
