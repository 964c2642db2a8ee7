import * as v from 'valibot';
import { newId } from '@/lib/ids';
import { MAX_WIDGETS, PANEL_FULL, panelSchema, type Panel } from '@/lib/panels/panel';
import type { Widget } from '@/lib/panels/widget';
import type { StoreContext } from './context';
import { limitTo, listActions, type ListActions } from './listActions';

const now = () => new Date().toISOString();

export async function openPanels({ vault, notices }: StoreContext) {
  const store = await vault.open({
    name: 'panels',
    version: 1,
    schema: v.object({ items: v.array(panelSchema) }),
    defaults: { items: [] },
  });
  const read = () => store.getState().items;
  const list = listActions<Panel>(read, (items) => store.setState({ items }));

  return Object.assign(store, {
    /** Returns the new panel's id. */
    add(name: string): string {
      const id = newId();
      list.put({ id, name, widgets: [], updatedAt: now() });
      return id;
    },
    rename: (id: string, name: string) => list.update(id, { name, updatedAt: now() }),
    remove: list.remove,
    widgetsOf: (panelId: string): ListActions<Widget> =>
      listActions(
        () => read().find(({ id }) => id === panelId)?.widgets ?? [],
        (widgets) => list.update(panelId, { widgets, updatedAt: now() }),
        limitTo(MAX_WIDGETS, PANEL_FULL.key, notices),
      ),
  });
}
