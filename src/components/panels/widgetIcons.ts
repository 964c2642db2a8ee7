import { glyph, icons, type Glyph } from '@/components/ui/icons';
import type { WidgetType } from '@/lib/panels/widget';

export const WIDGET_ICONS: Record<WidgetType, Glyph> = {
  button: glyph('hand.tap', 'touch_app'),
  switch: icons.switches,
  slider: icons.commands,
  joystick: glyph('l.joystick', 'joystick'),
  label: icons.readings,
};
