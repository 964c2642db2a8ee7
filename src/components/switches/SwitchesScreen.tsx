import { useState } from 'react';
import { useStore } from 'zustand';
import { ReadyControlScreen } from '@/components/controls/ReadyControlScreen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { icons } from '@/components/ui/icons';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useHaptics } from '@/hooks/useHaptics';
import { useT } from '@/hooks/useLocale';
import type { SwitchItem } from '@/lib/switches/switch';
import { SwitchList } from './SwitchList';
import { SwitchSheet } from './SwitchSheet';

export function SwitchesScreen() {
  const t = useT();
  const haptic = useHaptics();
  const { switches } = useApp();
  const isConnected = useIsConnected();
  const count = useStore(switches, ({ items }) => items.length);
  const [sheet, setSheet] = useState<{ item?: SwitchItem }>();

  function add() {
    if (switches.checkRoom(count)) setSheet({});
  }

  function allOff() {
    void switches.allOff();
    haptic('press');
  }

  const addButton = { icon: icons.add, label: t('switches.add'), onPress: add };
  const footer = count > 0 && (
    <ButtonRow>
      <Button {...addButton} />
      <Button
        kind="primary"
        icon={icons.power}
        label={t('switches.allOff')}
        disabled={!isConnected}
        onPress={allOff}
      />
    </ButtonRow>
  );
  return (
    <ReadyControlScreen control="switches" footer={footer}>
      {count > 0 ? (
        <SwitchList onEdit={(item) => setSheet({ item })} />
      ) : (
        <EmptyState icon={icons.switches} title={t('switches.emptyTitle')} body={t('switches.emptyBody')}>
          <Button kind="primary" {...addButton} />
        </EmptyState>
      )}
      {sheet && <SwitchSheet item={sheet.item} onClose={() => setSheet(undefined)} />}
    </ReadyControlScreen>
  );
}
