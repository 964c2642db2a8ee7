import { useState } from 'react';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { Button, IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormText } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { icons } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { panelSchema, type Panel } from '@/lib/panels/panel';
import { openPanel, PanelLink } from './PanelLink';

export function PanelsScreen() {
  const t = useT();
  const { panels, notices } = useApp();
  const items = useStore(panels, (state) => state.items);
  const [naming, setNaming] = useState<{ panel?: Panel }>();
  const remove = ({ id, name }: Panel) => notices.showDeleted(name, panels.remove(id));

  return (
    <Screen
      title={t('panels.title')}
      footer={
        <Button kind="primary" icon={icons.add} label={t('panels.add')} onPress={() => setNaming({})} />
      }
    >
      {items.length === 0 ? (
        <EmptyState icon={icons.panels} title={t('panels.empty')} body={t('panels.about')} />
      ) : (
        <ListCard>
          {items.map((panel) => (
            <Row key={panel.id} gap="none">
              <Column fill>
                <PanelLink id={panel.id} name={panel.name} count={panel.widgets.length} />
              </Column>
              <IconButton
                icon={icons.edit}
                label={t('panels.renameNamed', { name: panel.name })}
                onPress={() => setNaming({ panel })}
              />
              <IconButton
                icon={icons.delete}
                label={t('common.deleteNamed', { name: panel.name })}
                onPress={() => remove(panel)}
              />
            </Row>
          ))}
        </ListCard>
      )}
      {naming && <NameSheet panel={naming.panel} onClose={() => setNaming(undefined)} />}
    </Screen>
  );
}

const nameFormSchema = v.pick(panelSchema, ['name']);

/** Renames a panel, or without one makes a new panel and opens it. */
function NameSheet({ panel, onClose }: { panel?: Panel; onClose(): void }) {
  const t = useT();
  const { panels } = useApp();
  const form = useSchemaForm(nameFormSchema, { name: panel?.name ?? '' });
  return (
    <FormSheet
      title={t(panel ? 'panels.rename' : 'panels.add')}
      form={form}
      onSave={({ name }) => (panel ? panels.rename(panel.id, name) : openPanel(panels.add(name)))}
      onClose={onClose}
    >
      <FormText control={form.control} name="name" label={t('panels.name')} />
    </FormSheet>
  );
}
