import { router } from 'expo-router';
import { useStore } from 'zustand';
import { PanelLink } from '@/components/panels/PanelLink';
import { ListCard } from '@/components/ui/Card';
import { icons } from '@/components/ui/icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { useApp } from '@/hooks/useApp';
import { useFirstScreenful } from '@/hooks/useFirstScreenful';
import { useT } from '@/hooks/useLocale';

const ROWS_IN_VIEW = 3;

export function PanelsSection() {
  const t = useT();
  const panels = useStore(useApp().panels, ({ items }) => items);
  const drawn = useFirstScreenful(panels, ROWS_IN_VIEW);
  return (
    <Section title={t('panels.title')}>
      <ListCard>
        {drawn.map(({ id, name, widgets }) => (
          <PanelLink key={id} id={id} name={name} count={widgets.length} />
        ))}
        <LinkRow
          icon={icons.add}
          title={t('panels.manage')}
          subtitle={panels.length === 0 ? t('panels.about') : undefined}
          onPress={() => router.navigate('/panels')}
        />
      </ListCard>
    </Section>
  );
}
