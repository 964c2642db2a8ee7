import * as v from 'valibot';
import { idSchema } from '../ids';
import { nameSchema } from '../text/fields';
import type { Message } from '../text/message';
import { widgetSchema } from './widget';

export const MAX_WIDGETS = 30;
export const PANEL_FULL: Message = { key: 'panels.full', params: { max: MAX_WIDGETS } };

export const panelSchema = v.object({
  id: idSchema,
  name: nameSchema,
  widgets: v.pipe(v.array(widgetSchema), v.maxLength(MAX_WIDGETS)),
  updatedAt: v.string(),
});

export type Panel = v.InferOutput<typeof panelSchema>;
