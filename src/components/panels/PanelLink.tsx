import { router } from 'expo-router';
import { memo } from 'react';
import { icons } from '@/components/ui/icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { useT } from '@/hooks/useLocale';

export function openPanel(id: string): void {
  router.navigate({ pathname: '/panel', params: { id } });
}

interface PanelLinkProps {
  id: string;
  name: string;
  /** How many widgets it has. */
  count: number;
}

export const PanelLink = memo(function PanelLink({ id, name, count }: PanelLinkProps) {
  const t = useT();
  const subtitle = t('panels.widgetCount', { count });
  return <LinkRow icon={icons.panels} title={name} subtitle={subtitle} onPress={() => openPanel(id)} />;
});
