import { use, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { icons } from '@/components/ui/icons';
import { ScrollRefContext } from '@/components/ui/scrollRef';
import { SortableList } from '@/components/ui/SortableList';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import type { Widget } from '@/lib/panels/widget';
import { motion, space } from '@/theme/theme';
import type { GridProps } from './PlayGrid';
import { WIDGET_ICONS } from './widgetIcons';

/** Each widget as a card that describes it. No control is mounted here, so none can send. */
export function EditGrid({
  widgets,
  actions,
  columns,
  onEdit,
}: GridProps & { onEdit(widget: Widget): void }) {
  const t = useT();
  const { notices } = useApp();
  useScrollToAdded(widgets);
  const remove = ({ id, label }: Widget) => notices.showDeleted(label, actions.remove(id));

  return (
    <SortableList
      items={widgets}
      columns={columns}
      nameOf={({ label }) => label}
      onReorder={actions.reorder}
      renderItem={(widget, handle) => (
        <Card testID="widget-card" style={styles.card}>
          <Column gap="xs" style={styles.summary}>
            <Row gap="xs">
              <Icon glyph={WIDGET_ICONS[widget.type]} size={18} />
              <Text variant="caption" color="secondaryText" style={styles.type}>
                {t(`panels.types.${widget.type}`)}
              </Text>
            </Row>
            <Text variant="cardTitle">{widget.label}</Text>
            <Text variant="monoSmall" color="secondaryText" numberOfLines={1} style={styles.wire}>
              {widget.type === 'label' ? (widget.sensorKey ?? '–') : widget.cmd}
            </Text>
          </Column>
          <Divider />
          <Row gap="none" justify="space-between">
            {handle}
            <IconButton
              icon={icons.edit}
              label={t('common.editNamed', { name: widget.label })}
              onPress={() => onEdit(widget)}
            />
            <IconButton
              icon={icons.delete}
              label={t('common.deleteNamed', { name: widget.label })}
              onPress={() => remove(widget)}
            />
          </Row>
        </Card>
      )}
    />
  );
}

/** Brings a widget that was added at the end into view, once the grid has had time to place it. */
function useScrollToAdded(widgets: Widget[]): void {
  const scroller = use(ScrollRefContext);
  const shown = useRef(widgets);
  useEffect(() => {
    const before = shown.current;
    shown.current = widgets;
    if (widgets.length <= before.length || widgets.at(-1) === before.at(-1)) return;
    const timer = setTimeout(() => scroller?.current?.scrollToEnd(), motion.overlayMs);
    return () => clearTimeout(timer);
  }, [widgets, scroller]);
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { padding: space.gap },
  type: { flex: 1 },
  wire: { writingDirection: 'ltr' },
});
