import * as v from 'valibot';
import { bindingEntries, isSameBinding } from '@/lib/wire/bindingForm';
import { defaultBinding, type Binding, type BoundControl, type PartOf } from '@/lib/wire/bindings';
import type { Vault } from './vault';

const overrideSchema = v.object({ controlId: v.string(), button: v.string(), ...bindingEntries });

export async function openBindings(vault: Vault) {
  const store = await vault.open({
    name: 'controlMaps',
    version: 1,
    schema: v.object({ overrides: v.array(overrideSchema) }),
    defaults: { overrides: [] },
  });

  return Object.assign(store, {
    /** Without a binding, the part returns to its default. */
    set(controlId: BoundControl, button: PartOf<BoundControl>, binding?: Binding): void {
      const others = store
        .getState()
        .overrides.filter((item) => item.controlId !== controlId || item.button !== button);
      const isCustom = binding && !isSameBinding(binding, defaultBinding(controlId, button));
      store.setState({ overrides: isCustom ? [...others, { controlId, button, ...binding }] : others });
    },

    /** Returns a function that undoes it. */
    resetAll(control: BoundControl): () => void {
      const others = () => store.getState().overrides.filter(({ controlId }) => controlId !== control);
      const removed = store.getState().overrides.filter(({ controlId }) => controlId === control);
      store.setState({ overrides: others() });
      return () => store.setState({ overrides: [...others(), ...removed] });
    },
  });
}

export type BindingStore = Awaited<ReturnType<typeof openBindings>>;
