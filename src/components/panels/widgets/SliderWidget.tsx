import { Slider } from '@/components/controls/Slider';
import { Card } from '@/components/ui/Card';
import { useApp } from '@/hooks/useApp';
import { clamp } from '@/lib/numbers';
import { fillTemplate } from '@/lib/wire/template';
import type { WidgetProps } from './widgetProps';

export function SliderWidget({ widget, control, disabled, onChange }: WidgetProps<'slider'>) {
  const { link } = useApp();
  const { label, cmd, range } = widget;
  return (
    <Card>
      <Slider
        label={label}
        range={range}
        value={clamp(widget.value, range.min, range.max)}
        disabled={disabled}
        onChange={(v) => link.value(control, fillTemplate(cmd, { v }))}
        onSettle={(value) => onChange({ value })}
      />
    </Card>
  );
}
