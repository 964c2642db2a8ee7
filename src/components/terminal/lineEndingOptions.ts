import type { Translate } from '@/i18n/translator';
import type { LineEnding } from '@/lib/wire/command';

export function lineEndingOptions(t: Translate): { value: LineEnding; label: string }[] {
  return [
    { value: 'none', label: t('settings.lineEnding.none') },
    { value: 'lf', label: '\\n' },
    { value: 'crlf', label: '\\r\\n' },
  ];
}
