import { router, useLocalSearchParams } from 'expo-router';
import { use, useEffect } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { icons } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { ScrollRefContext } from '@/components/ui/scrollRef';
import { Segmented } from '@/components/ui/Segmented';
import { BOARDS } from '@/content/boards';
import { buildOf, PROJECTS } from '@/content/projects';
import { useApp } from '@/hooks/useApp';
import { useWindowShape } from '@/hooks/useLayout';
import { useT } from '@/hooks/useLocale';
import { useOpenControl } from '@/hooks/useOpenControl';
import { READY_CONTROLS, type ReadyControl } from '@/lib/controls/readyControls';
import { CodePage } from './CodePage';
import { StepsPage } from './StepsPage';
import { WiringPage } from './WiringPage';

const TABS = ['steps', 'wiring', 'code'] as const;
const PAGES = { steps: StepsPage, wiring: WiringPage, code: CodePage };

function KnownProject({ project, tab }: { project: ReadyControl; tab: (typeof TABS)[number] }) {
  const t = useT();
  const { learn } = useApp();
  const { isShort } = useWindowShape();
  const openControl = useOpenControl();
  const preferredBoard = useStore(learn, (state) => state.board);
  const build = buildOf(project, preferredBoard);
  const Page = PAGES[tab];

  const tabs = (
    <Segmented
      tabs
      label={t('learn.title')}
      options={TABS.map((value) => ({ value, label: t(`learn.tabs.${value}`) }))}
      value={tab}
      onChange={(value) => router.setParams({ tab: value })}
    />
  );
  const openButton = (
    <Button
      kind={tab === 'code' ? 'outline' : 'primary'}
      icon={icons[project]}
      label={t('learn.openControl')}
      onPress={() => openControl(project)}
    />
  );
  return (
    <Screen title={t(`learn.projects.${project}.title`)} status={tabs} footer={!isShort && openButton}>
      <ScrollToTop key={tab} />
      <Segmented
        label={t('learn.board')}
        options={PROJECTS[project].boards.map((value) => ({
          value,
          label: BOARDS[value].name.replace('Wi-Fi', t('devices.wifi')),
          icon: BOARDS[value].bleName ? icons.bluetooth : icons.wifi,
        }))}
        value={build.board}
        onChange={(board) => learn.setState({ board })}
      />
      {tab !== 'code' && <Callout tone="warning" body={t('learn.wiring.lowVoltage')} />}
      <Page {...build} />
      {isShort && openButton}
    </Screen>
  );
}

/** The tabs share one scroll view, and each should open at its start. */
function ScrollToTop() {
  const scrollRef = use(ScrollRefContext);
  useEffect(() => {
    scrollRef?.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRef]);
  return null;
}

export function ProjectScreen() {
  const t = useT();
  const params = useLocalSearchParams<{ id?: string; tab?: string }>();
  const project = READY_CONTROLS.find((control) => control === params.id);
  const tab = TABS.find((name) => name === params.tab) ?? 'steps';
  if (project) return <KnownProject project={project} tab={tab} />;
  return (
    <Screen title={t('learn.title')}>
      <EmptyState icon={icons.learn} title={t('learn.notFound')}>
        <Button kind="primary" label={t('learn.allProjects')} onPress={() => router.replace('/learn')} />
      </EmptyState>
    </Screen>
  );
}
