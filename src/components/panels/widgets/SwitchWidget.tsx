import { useState } from 'react';
import { ToggleTrack } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { useApp } from '@/hooks/useApp';
import { useHaptics } from '@/hooks/useHaptics';
import { WidgetCard } from './WidgetCard';
import type { WidgetProps } from './widgetProps';

/** Moves at once, and moves back unless its command is written. */
export function SwitchWidget({ widget, control, disabled, onChange }: WidgetProps<'switch'>) {
  const { link } = useApp();
  const haptic = useHaptics();
  const [unconfirmed, setUnconfirmed] = useState<{ isOn: boolean }>();
  const { isOn } = unconfirmed ?? widget;

  async function flip() {
    const wanted = { isOn: !isOn };
    const sending = link.command(wanted.isOn ? widget.cmd : widget.offCmd, { control });
    setUnconfirmed(wanted);
    haptic('press');
    if ((await sending) === 'written') onChange(wanted);
    setUnconfirmed((latest) => (latest === wanted ? undefined : latest));
  }

  return (
    <WidgetCard label={widget.label}>
      <Touchable
        role="switch"
        aria-label={widget.label}
        aria-checked={isOn}
        disabled={disabled}
        onPress={() => void flip()}
        style={{ flexGrow: 1, alignItems: 'center' }}
      >
        <ToggleTrack value={isOn} />
      </Touchable>
    </WidgetCard>
  );
}
