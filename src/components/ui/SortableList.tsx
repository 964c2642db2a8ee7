import { use, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useHaptics } from '@/hooks/useHaptics';
import { useLocale, useT } from '@/hooks/useLocale';
import { size, space } from '@/theme/theme';
import { Direction } from './Direction';
import { Icon } from './Icon';
import { icons } from './icons';
import { ScrollRefContext } from './scrollRef';

interface SortableListProps<Item> {
  items: Item[];
  nameOf(item: Item): string;
  /** Place `handle` in the item: it is what the user drags. */
  renderItem(item: Item, handle: ReactNode, index: number): ReactElement;
  onReorder(ids: string[]): void;
  /** Cells run from the left in every language. */
  columns?: number;
}

/** A list or grid that is reordered by dragging a handle, or through a screen reader's actions. */
export function SortableList<Item extends { id: string }>(props: SortableListProps<Item>) {
  const { items, nameOf, renderItem, onReorder, columns = 1 } = props;
  const haptic = useHaptics();
  const { direction } = useLocale();
  const move = (from: number, to: number) => {
    const ids = items.map(({ id }) => id);
    if (to === from || to < 0 || to >= ids.length) return;
    ids.splice(to, 0, ...ids.splice(from, 1));
    onReorder(ids);
  };

  // The grid places its cells from the left, so only what is inside them follows the language.
  return (
    <Direction direction="ltr">
      <Sortable.Grid
        data={items}
        columns={columns}
        rowGap={space.gap}
        columnGap={space.gap}
        customHandle
        dragActivationDelay={0}
        // A drag begins a frame after the touch, and a quick finger must not lose it meanwhile.
        dragActivationFailOffset={Infinity}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        activeItemShadowOpacity={0}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        overDrag={columns === 1 ? 'vertical' : 'both'}
        scrollableRef={use(ScrollRefContext)}
        onDragStart={() => haptic('tick')}
        onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
        renderItem={({ item, index }) => (
          <Direction direction={direction}>
            {renderItem(item, <Handle name={nameOf(item)} onMove={(by) => move(index, index + by)} />, index)}
          </Direction>
        )}
      />
    </Direction>
  );
}

function Handle({ name, onMove }: { name: string; onMove(by: number): void }) {
  const t = useT();
  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={t('common.reorderNamed', { name })}
        accessibilityActions={[
          { name: 'earlier', label: t('common.moveEarlier') },
          { name: 'later', label: t('common.moveLater') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'earlier' ? -1 : 1)}
        style={styles.handle}
      >
        <Icon glyph={icons.drag} color="secondaryText" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    // A browser would take a quick drag for a scroll.
    ...Platform.select({ web: { touchAction: 'none' } }),
  },
});
