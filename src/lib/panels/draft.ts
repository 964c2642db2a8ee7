import type { InferInput } from 'valibot';
import { newId } from '../ids';
import type { Widget, widgetSchema, WidgetType } from './widget';

/** A widget as its form holds it. Numbers are text there, so that retyping one is no change. */
export type WidgetDraft = InferInput<typeof widgetSchema>;

const STARTERS = {
  button: { type: 'button', cmd: '', releaseCmd: '' },
  switch: { type: 'switch', cmd: '', offCmd: '', isOn: false },
  slider: { type: 'slider', cmd: 'V:{v}', range: { min: '0', max: '255' }, value: 0 },
  joystick: { type: 'joystick', cmd: 'JL:{x},{y}', range: { min: '-100', max: '100' } },
  label: { type: 'label', sensorKey: '' },
} as const;

export function newDraft(type: WidgetType): WidgetDraft {
  return { id: newId(), label: '', ...STARTERS[type] };
}

export function draftOf(widget: Widget): WidgetDraft {
  if (!('range' in widget)) return widget;
  return { ...widget, range: { min: String(widget.range.min), max: String(widget.range.max) } };
}
