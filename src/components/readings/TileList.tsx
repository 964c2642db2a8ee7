import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { icons } from '@/components/ui/icons';
import { SortableList } from '@/components/ui/SortableList';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useLocale } from '@/hooks/useLocale';
import type { SensorTile } from '@/lib/readings/tile';
import { radius, space } from '@/theme/theme';
import { tileView } from './tileView';

/** Every tile, hidden ones included, to be reordered, hidden, edited or deleted. */
export function TileList({ tiles, onEdit }: { tiles: SensorTile[]; onEdit(tile: SensorTile): void }) {
  const locale = useLocale();
  const { t } = locale;
  const { readings, notices } = useApp();
  const nameOf = (tile: SensorTile) => tileView(tile, undefined, locale).label;

  return (
    <SortableList
      items={tiles}
      nameOf={nameOf}
      onReorder={readings.reorder}
      renderItem={(tile, handle) => {
        const { id, key, hidden } = tile;
        const params = { name: nameOf(tile) };
        return (
          <Card style={{ padding: space.xs, borderRadius: radius.tile }}>
            <Row gap="none">
              {handle}
              <Column gap="none" fill>
                <Text variant="cardTitle" color={hidden ? 'secondaryText' : 'text'}>
                  {params.name}
                </Text>
                <Text testID="tile-key" variant="monoSmall" color="secondaryText">
                  {key}
                </Text>
              </Column>
              <IconButton
                icon={hidden ? icons.hide : icons.show}
                color={hidden ? 'secondaryText' : 'icon'}
                label={t(hidden ? 'readings.showNamed' : 'readings.hideNamed', params)}
                onPress={() => readings.update(id, { hidden: !hidden })}
              />
              <IconButton
                icon={icons.edit}
                label={t('common.editNamed', params)}
                onPress={() => onEdit(tile)}
              />
              <IconButton
                icon={icons.delete}
                label={t('common.deleteNamed', params)}
                onPress={() => notices.showDeleted(params.name, readings.remove(id))}
              />
            </Row>
          </Card>
        );
      }}
    />
  );
}
