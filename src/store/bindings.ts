import * as v from 'valibot';
import { integerSchema, rangeSchema } from '@/lib/text/fields';
import type { Binding, BoundControl } from '@/lib/wire/bindings';
import { commandSchema, optionalCommandSchema } from '@/lib/wire/command';
import type { StoreContext } from './context';

const overrideSchema = v.object({
  controlId: v.string(),
  button: v.string(),
  command: commandSchema,
  range: v.optional(rangeSchema({ min: -99_999, max: 99_999 })),
  release: v.optional(optionalCommandSchema),
  repeatMs: v.optional(integerSchema({ min: 0, max: 5000 })),
});

export async function openBindings({ vault }: StoreContext) {
  const store = await vault.open({
    name: 'controlMaps',
    version: 1,
    schema: v.object({ overrides: v.array(overrideSchema) }),
    defaults: { overrides: [] },
  });

  return Object.assign(store, {
    /** Without a binding, the part returns to its default. */
    set(controlId: BoundControl, button: string, binding?: Binding): void {
      const others = store
        .getState()
        .overrides.filter((item) => item.controlId !== controlId || item.button !== button);
      store.setState({ overrides: binding ? [...others, { controlId, button, ...binding }] : others });
    },
  });
}
