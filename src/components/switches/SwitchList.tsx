import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { icons } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';
import { SortableList } from '@/components/ui/SortableList';
import { useApp } from '@/hooks/useApp';
import { useFirstScreenful } from '@/hooks/useFirstScreenful';
import { useWindowShape } from '@/hooks/useLayout';
import { useT } from '@/hooks/useLocale';
import type { SwitchItem } from '@/lib/switches/switch';
import { space } from '@/theme/theme';
import { EditableSwitchRow } from './EditableSwitchRow';
import { SwitchRow } from './SwitchRow';

/** The switches to flip or, behind Edit, to arrange: a slip of the thumb then switches nothing. */
export function SwitchList({ onEdit }: { onEdit(item: SwitchItem): void }) {
  const t = useT();
  const { isWide } = useWindowShape();
  const { switches } = useApp();
  const items = useStore(switches, (state) => state.items);
  const drawn = useFirstScreenful(items);
  const [isEditing, setEditing] = useState(false);

  const summary = t('switches.summary', {
    on: items.filter(({ state }) => state).length,
    total: items.length,
  });
  const editButton = (
    <Button
      icon={isEditing ? icons.check : icons.edit}
      label={t(isEditing ? 'common.done' : 'common.edit')}
      onPress={() => setEditing(!isEditing)}
    />
  );
  return (
    <Section title={summary} action={editButton}>
      {isEditing ? (
        <SortableList
          items={items}
          nameOf={({ label }) => label}
          onReorder={switches.reorder}
          renderItem={(item, handle) => (
            <EditableSwitchRow item={item} handle={handle} onEdit={() => onEdit(item)} />
          )}
        />
      ) : (
        <View style={styles.grid}>
          {drawn.map((item) => (
            <SwitchRow key={item.id} item={item} style={isWide ? styles.half : styles.whole} />
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.gap / 2 },
  whole: { width: '100%', padding: space.gap / 2 },
  half: { width: '50%', padding: space.gap / 2 },
});
