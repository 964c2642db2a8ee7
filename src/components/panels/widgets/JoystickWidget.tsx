import { useState } from 'react';
import { View } from 'react-native';
import { Stick } from '@/components/controls/Stick';
import { DISH } from '@/components/controls/StickArt';
import { useApp } from '@/hooks/useApp';
import { useMeasuredSize } from '@/hooks/useLayout';
import { DEFAULT_DEAD_ZONE, shapePush, StickSender } from '@/lib/controls/stick';
import { joystickLine } from '@/lib/panels/joystickLine';
import { WidgetCard } from './WidgetCard';
import type { WidgetProps } from './widgetProps';

export function JoystickWidget({ widget, control, disabled }: WidgetProps<'joystick'>) {
  const { link } = useApp();
  const [sender] = useState(() => new StickSender(link, control));
  const { width, onLayout } = useMeasuredSize();

  function move(x: number, y: number) {
    const push = shapePush({ x, y }, { deadZone: DEFAULT_DEAD_ZONE });
    sender.move(joystickLine(widget, push.x, push.y), joystickLine(widget));
  }

  return (
    <WidgetCard label={widget.label}>
      <View onLayout={onLayout} style={{ alignItems: 'center' }}>
        <Stick
          label={widget.label}
          size={Math.min(width || DISH, DISH)}
          disabled={disabled}
          onMove={move}
          onRelease={() => sender.release()}
        />
      </View>
    </WidgetCard>
  );
}
