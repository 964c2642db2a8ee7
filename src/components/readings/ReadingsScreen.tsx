import { useState } from 'react';
import { useStore } from 'zustand';
import { ReadyControlScreen } from '@/components/controls/ReadyControlScreen';
import { Button, IconButton } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { icons } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { newId } from '@/lib/ids';
import { MAX_TILES, type SensorTile } from '@/lib/readings/tile';
import { Dashboard } from './Dashboard';
import { PollOffer } from './PollOffer';
import { TileList } from './TileList';
import { TileSheet } from './TileSheet';
import { EXAMPLE_LINE, UnreadLine } from './UnreadLine';

export function ReadingsScreen() {
  const t = useT();
  const tiles = useStore(useApp().readings, (state) => state.tiles);
  const [isArranging, setArranging] = useState(false);
  const [editing, setEditing] = useState<SensorTile>();
  const isFull = tiles.length >= MAX_TILES;

  const addButton = (
    <Button
      icon={icons.add}
      label={t('readings.addTile')}
      disabled={isFull}
      onPress={() => setEditing({ id: newId(), key: '', label: '', hidden: false })}
    />
  );
  const arrangeButton = (
    <IconButton icon={icons.edit} label={t('readings.editTiles')} onPress={() => setArranging(true)} />
  );
  const footer = (
    <ButtonRow>
      {addButton}
      <Button kind="primary" label={t('common.done')} onPress={() => setArranging(false)} />
    </ButtonRow>
  );

  return (
    <ReadyControlScreen
      control="readings"
      actions={!isArranging && tiles.length > 0 && arrangeButton}
      footer={isArranging && footer}
    >
      {isFull && <Callout body={t('readings.limit', { max: MAX_TILES })} />}
      {tiles.length === 0 && (
        <EmptyState
          icon={icons.readings}
          title={t('readings.waiting')}
          body={t('readings.waitingHint', { example: EXAMPLE_LINE })}
        />
      )}
      {isArranging ? (
        <>
          <TileList tiles={tiles} onEdit={setEditing} />
          <Text variant="caption" color="secondaryText">
            {t('readings.editHint')}
          </Text>
        </>
      ) : (
        <>
          <PollOffer />
          <UnreadLine />
          {tiles.some(({ hidden }) => !hidden) && <Dashboard />}
          {tiles.length > 0 && tiles.every(({ hidden }) => hidden) && (
            <EmptyState icon={icons.hide} title={t('readings.allHidden')}>
              <Button label={t('common.edit')} onPress={() => setArranging(true)} />
            </EmptyState>
          )}
          {addButton}
        </>
      )}
      {editing && <TileSheet tile={editing} onClose={() => setEditing(undefined)} />}
    </ReadyControlScreen>
  );
}
