import * as v from 'valibot';
import { idSchema } from '../ids';
import { readingKeySchema } from '../readings/key';
import { nameSchema } from '../text/fields';
import { packMessage } from '../text/message';
import { commandSchema, MAX_COMMAND_LENGTH, optionalCommandSchema } from '../wire/command';
import { fitsWhenFilled, templateSchema, wireRangeSchema } from '../wire/template';

export const WIDGET_TYPES = ['button', 'switch', 'slider', 'joystick', 'label'] as const;

const common = { id: idSchema, label: nameSchema };

/** A button or switch has no number to put there, so the board would get the braces. */
const hasNoPlaceholder = v.check(
  (command: string) => !/\{[vxy]\}/i.test(command),
  packMessage('panels.form.noPlaceholder'),
);

const TOO_LONG_FILLED = packMessage('panels.form.tooLongFilled', { max: MAX_COMMAND_LENGTH });

/** The rules of a widget, for its form and for what is stored. */
export const widgetSchema = v.variant('type', [
  v.object({
    ...common,
    type: v.literal('button'),
    cmd: v.pipe(commandSchema, hasNoPlaceholder),
    releaseCmd: v.pipe(optionalCommandSchema, hasNoPlaceholder),
  }),
  v.object({
    ...common,
    type: v.literal('switch'),
    cmd: v.pipe(commandSchema, hasNoPlaceholder),
    offCmd: v.pipe(commandSchema, hasNoPlaceholder),
    isOn: v.boolean(),
  }),
  v.pipe(
    v.object({
      ...common,
      type: v.literal('slider'),
      cmd: templateSchema(['v']),
      range: wireRangeSchema,
      value: v.number(),
    }),
    v.forward(
      v.check((slider) => fitsWhenFilled(slider.cmd, slider.range), TOO_LONG_FILLED),
      ['cmd'],
    ),
  ),
  v.pipe(
    v.object({
      ...common,
      type: v.literal('joystick'),
      cmd: templateSchema(['x', 'y']),
      range: wireRangeSchema,
    }),
    v.forward(
      v.check((joystick) => fitsWhenFilled(joystick.cmd, joystick.range), TOO_LONG_FILLED),
      ['cmd'],
    ),
  ),
  v.object({
    ...common,
    type: v.literal('label'),
    /** Without one, the label is a heading. */
    sensorKey: v.pipe(
      v.optional(v.string(), ''),
      v.transform((typed) => typed.trim() || undefined),
      v.optional(readingKeySchema),
    ),
  }),
]);

export type Widget = v.InferOutput<typeof widgetSchema>;
export type WidgetType = Widget['type'];
export type WidgetOf<Type extends WidgetType> = Extract<Widget, { type: Type }>;
