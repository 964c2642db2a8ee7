import { useState } from 'react';
import { HoldPad } from '@/components/controls/HoldPad';
import { Icon } from '@/components/ui/Icon';
import { useApp } from '@/hooks/useApp';
import { PadGroup } from '@/lib/controls/padGroup';
import { radius } from '@/theme/theme';
import { WIDGET_ICONS } from '../widgetIcons';
import { WidgetCard } from './WidgetCard';
import type { WidgetProps } from './widgetProps';

export function ButtonWidget({ widget, control, disabled }: WidgetProps<'button'>) {
  const { link } = useApp();
  const [pad] = useState(() => new PadGroup(link, control));
  return (
    <WidgetCard label={widget.label}>
      <HoldPad
        label={widget.label}
        disabled={disabled}
        onPress={() => pad.press(widget.id, { command: widget.cmd, release: widget.releaseCmd })}
        onRelease={() => pad.letGo()}
        style={{ flexGrow: 1, borderRadius: radius.tile }}
      >
        <Icon glyph={WIDGET_ICONS.button} size={28} />
      </HoldPad>
    </WidgetCard>
  );
}
