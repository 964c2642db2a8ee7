const widget = (type, defaults) => (label, changes) => ({
  id: label.replace(/\W/g, ''),
  type,
  label,
  ...defaults,
  ...changes,
});

/** Stored widgets, each made from its label and whatever else a test cares about. */
export const widgets = {
  button: widget('button', { cmd: 'H1', releaseCmd: 'H0' }),
  switch: widget('switch', { cmd: 'L1', offCmd: 'L0', isOn: false }),
  slider: widget('slider', { cmd: 'V:{v}', range: { min: 0, max: 255 }, value: 0 }),
  joystick: widget('joystick', { cmd: 'J:{x},{y}', range: { min: -100, max: 100 } }),
  label: widget('label', { sensorKey: 'temp' }),
};

/** Thirty widgets, the five types in turn, labelled `button 1` to `label 30`. */
export function fullSetOfWidgets() {
  const types = Object.keys(widgets);
  return Array.from({ length: 30 }, (_, index) => {
    const type = types[index % types.length];
    return widgets[type](`${type} ${index + 1}`);
  });
}

export const PANEL_ROUTE = '/panel?id=crane';

/** Stored data with one panel, Crane. */
export function storedPanel(...items) {
  const panel = { id: 'crane', name: 'Crane', widgets: items, updatedAt: '2027-01-01T00:00:00.000Z' };
  return { panels: { items: [panel] } };
}
