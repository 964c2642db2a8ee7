import { useStore } from 'zustand';
import { Callout } from '@/components/ui/Callout';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import type { RunPlan } from '@/lib/run/runner';

/** Says why the last run ended, unless it finished or the user stopped it. */
export function EarlyEnd({ source, title }: { source: RunPlan['source']; title?: string }) {
  const t = useT();
  const end = useStore(useApp().runs, ({ run }) => (run?.plan.source === source ? run.end : undefined));
  if (!end || end === 'finished' || end === 'stopped') return null;
  return <Callout tone="warning" title={title} body={t(`autoRun.ends.${end}`)} />;
}
