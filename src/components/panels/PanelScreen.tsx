import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { ControlScreen } from '@/components/controls/ControlScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { icons } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { FieldError } from '@/components/ui/TextField';
import { useApp } from '@/hooks/useApp';
import { useWindowShape } from '@/hooks/useLayout';
import { useT } from '@/hooks/useLocale';
import { MAX_WIDGETS, PANEL_FULL, type Panel } from '@/lib/panels/panel';
import type { Widget } from '@/lib/panels/widget';
import { EditGrid } from './EditGrid';
import { PlayGrid } from './PlayGrid';
import { WidgetSheet } from './WidgetSheet';

export function PanelScreen({ id }: { id?: string }) {
  const t = useT();
  const panel = useStore(useApp().panels, ({ items }) => items.find((item) => item.id === id));
  if (panel) return <OpenPanel panel={panel} />;
  return (
    <Screen title={t('panels.title')}>
      <EmptyState icon={icons.panels} title={t('panels.missing.title')} body={t('panels.missing.body')}>
        <Button kind="primary" label={t('panels.missing.action')} onPress={() => router.replace('/panels')} />
      </EmptyState>
    </Screen>
  );
}

function OpenPanel({ panel: { id, name, widgets } }: { panel: Panel }) {
  const t = useT();
  const { panels } = useApp();
  const actions = useMemo(() => panels.widgetsOf(id), [panels, id]);
  const columns = useWindowShape().isWide ? 3 : 2;
  const [mode, setMode] = useState<'play' | 'edit'>(widgets.length > 0 ? 'play' : 'edit');
  const [editing, setEditing] = useState<{ widget?: Widget }>();
  const [wasRefused, setRefused] = useState(false);
  const isFull = widgets.length >= MAX_WIDGETS;

  function add() {
    setRefused(isFull);
    if (!isFull) setEditing({});
  }

  const footer = (
    <>
      {isFull && wasRefused && <FieldError message={t(PANEL_FULL.key, PANEL_FULL.params)} />}
      <Button kind="primary" icon={icons.add} label={t('panels.addWidget')} onPress={add} />
    </>
  );
  const grid = { widgets, actions, columns };
  return (
    <ControlScreen title={name} footer={mode === 'edit' || widgets.length === 0 ? footer : undefined}>
      <Segmented
        tabs
        label={t('panels.mode')}
        value={mode}
        onChange={setMode}
        options={[
          { value: 'play', label: t('panels.play'), icon: icons.play },
          { value: 'edit', label: t('common.edit'), icon: icons.edit },
        ]}
      />
      {widgets.length === 0 ? (
        <EmptyState icon={icons.panels} title={t('panels.noWidgets')} body={t('panels.about')} />
      ) : mode === 'play' ? (
        <PlayGrid {...grid} />
      ) : (
        <EditGrid {...grid} onEdit={(widget) => setEditing({ widget })} />
      )}
      {editing && (
        <WidgetSheet widget={editing.widget} onSave={actions.put} onClose={() => setEditing(undefined)} />
      )}
    </ControlScreen>
  );
}
