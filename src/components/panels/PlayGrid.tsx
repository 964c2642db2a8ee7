import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Direction } from '@/components/ui/Direction';
import { useIsConnected } from '@/hooks/useApp';
import { useLocale } from '@/hooks/useLocale';
import type { Widget } from '@/lib/panels/widget';
import type { ListActions } from '@/store/listActions';
import { space } from '@/theme/theme';
import { ButtonWidget } from './widgets/ButtonWidget';
import { JoystickWidget } from './widgets/JoystickWidget';
import { LabelWidget } from './widgets/LabelWidget';
import { SliderWidget } from './widgets/SliderWidget';
import { SwitchWidget } from './widgets/SwitchWidget';

export interface GridProps {
  widgets: Widget[];
  actions: ListActions<Widget>;
  columns: number;
}

/** The cells never mirror, so that a button placed on the left stays there in every language. */
export function PlayGrid({ widgets, actions, columns }: GridProps) {
  const { direction } = useLocale();
  return (
    <Direction direction="ltr" style={styles.grid}>
      {widgets.map((widget) => {
        const takesRow = widget.type === 'slider' || (widget.type === 'label' && !widget.sensorKey);
        // Too wide for one more to fit beside the gaps; the cells then grow to fill their row.
        const flexBasis = `${takesRow ? 100 : 100 / (columns + 1)}%` as const;
        return (
          <Direction key={widget.id} direction={direction} style={{ flexBasis, flexGrow: 1 }}>
            <LiveWidget widget={widget} actions={actions} />
          </Direction>
        );
      })}
    </Direction>
  );
}

const LiveWidget = memo(function LiveWidget({
  widget,
  actions,
}: { widget: Widget } & Pick<GridProps, 'actions'>) {
  const shared = {
    control: `panel.${widget.id}`,
    disabled: !useIsConnected(),
    onChange: (changes: Partial<Widget>) => actions.update(widget.id, changes),
  };
  switch (widget.type) {
    case 'button':
      return <ButtonWidget {...shared} widget={widget} />;
    case 'switch':
      return <SwitchWidget {...shared} widget={widget} />;
    case 'slider':
      return <SliderWidget {...shared} widget={widget} />;
    case 'joystick':
      return <JoystickWidget {...shared} widget={widget} />;
    case 'label':
      return <LabelWidget widget={widget} />;
  }
});

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap } });
