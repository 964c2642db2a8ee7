import { View } from 'react-native';
import { Stick } from '@/components/controls/Stick';
import { useApp } from '@/hooks/useApp';
import { useMeasuredSize } from '@/hooks/useLayout';
import { joystickLine } from '@/lib/panels/joystickLine';
import { WidgetCard } from './WidgetCard';
import type { WidgetProps } from './widgetProps';

const FULL_SIZE = 158;

export function JoystickWidget({ widget, control, disabled }: WidgetProps<'joystick'>) {
  const { link } = useApp();
  const { width, onLayout } = useMeasuredSize();

  function move(x: number, y: number) {
    link.hold(control, joystickLine(widget));
    link.value(control, joystickLine(widget, x, y));
  }

  return (
    <WidgetCard label={widget.label}>
      <View onLayout={onLayout} style={{ alignItems: 'center' }}>
        <Stick
          label={widget.label}
          size={Math.min(width || FULL_SIZE, FULL_SIZE)}
          disabled={disabled}
          onMove={move}
          onRelease={() => link.release(control)}
        />
      </View>
    </WidgetCard>
  );
}
