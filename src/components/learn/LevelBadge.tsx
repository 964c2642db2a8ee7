import { Badge } from '@/components/ui/Badge';
import { PROJECTS } from '@/content/projects';
import { useT } from '@/hooks/useLocale';
import type { ReadyControl } from '@/lib/controls/readyControls';

const LEVEL_TONES = { beginner: 'success', intermediate: 'info', advanced: 'warning' } as const;

export function LevelBadge({ project }: { project: ReadyControl }) {
  const t = useT();
  const { level } = PROJECTS[project];
  return <Badge label={t(`learn.levels.${level}`)} tone={LEVEL_TONES[level]} />;
}
