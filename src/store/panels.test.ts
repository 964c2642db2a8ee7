import { expect, test } from 'vitest';
import { asStored, memoryServices } from '../../test/support/memoryServices';
import { fullSetOfWidgets, storedPanel, widgets } from '../../test/support/panels';
import { openApp } from './app';

async function openCrane(items) {
  const phone = memoryServices(asStored(storedPanel(...items)));
  const app = await openApp(phone.services);
  const labels = () => app.panels.getState().items[0].widgets.map(({ label }) => label);
  return { ...phone, app, labels, actions: app.panels.widgetsOf('crane') };
}

test('an undo that would make a 31st widget is refused, and the full panel reads back', async () => {
  const { app, actions, labels, services } = await openCrane(fullSetOfWidgets());
  const undo = actions.remove('button1');
  actions.put(widgets.button('Horn'));
  undo();
  expect(app.notices.getState().latest.key).toBe('panels.full');
  expect(labels()).toHaveLength(30);
  expect(labels().at(-1)).toBe('Horn');
  await app.vault.flush();
  expect((await openApp(services)).panels.getState()).toEqual(app.panels.getState());
});

test('a damaged widget costs neither its panel nor its neighbours', async () => {
  const broken = widgets.slider('Broken', { range: { min: 9, max: 1 } });
  const { labels } = await openCrane([
    widgets.button('Horn'),
    broken,
    { type: 'dial' },
    widgets.switch('Lamp'),
  ]);
  expect(labels()).toEqual(['Horn', 'Lamp']);
});

test('a write that is confirmed after all data was deleted brings nothing back', async () => {
  const { app, actions, values } = await openCrane([widgets.switch('Lamp')]);
  await app.deleteAllData();
  actions.update('Lamp', { isOn: true });
  await app.vault.flush();
  expect(values.size).toBe(0);
});
