import { router } from 'expo-router';
import { RunningBanner } from '@/components/autoRun/RunningBanner';
import { ConnectionChip } from '@/components/link/ConnectionChip';
import { ConnectionProblem } from '@/components/link/LinkProblem';
import { TopBarLogo } from '@/components/shell/Logo';
import { ListCard } from '@/components/ui/Card';
import { icons } from '@/components/ui/icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useT } from '@/hooks/useLocale';
import { useOpenControl } from '@/hooks/useOpenControl';
import { READY_CONTROLS } from '@/lib/controls/readyControls';
import { PanelsSection } from './PanelsSection';
import { Tile, TileGrid } from './Tile';

const TOOLS = [
  { name: 'autoRun', route: '/auto-run' },
  { name: 'terminal', route: '/terminal' },
  { name: 'learn', route: '/learn' },
  { name: 'devices', route: '/devices' },
  { name: 'settings', route: '/settings' },
  { name: 'faq', route: '/faq' },
] as const;

export function HomeScreen() {
  const t = useT();
  const openControl = useOpenControl();
  return (
    <Screen title={t('common.appName')} leading={<TopBarLogo />} status={<ConnectionChip />}>
      <ConnectionProblem />
      <RunningBanner />
      <Section title={t('home.controls')}>
        <TileGrid>
          {READY_CONTROLS.map((control) => (
            <Tile
              key={control}
              icon={icons[control]}
              label={t(`${control}.title`)}
              onPress={() => openControl(control)}
            />
          ))}
        </TileGrid>
      </Section>
      <PanelsSection />
      <Section title={t('home.tools')}>
        <ListCard>
          {TOOLS.map(({ name, route }) => (
            <LinkRow
              key={name}
              icon={icons[name]}
              title={t(`${name}.title`)}
              onPress={() => router.navigate(route)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
