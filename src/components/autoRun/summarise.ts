import type { Translate } from '@/i18n/translator';
import { LOOP, type Sequence } from '@/lib/run/sequence';

export function summarise({ steps, repeat }: Sequence, t: Translate): string {
  const rounds = repeat === LOOP ? t('autoRun.loop') : t('autoRun.times', { count: repeat });
  return [t('autoRun.stepCount', { count: steps.length }), rounds].join(' · ');
}
