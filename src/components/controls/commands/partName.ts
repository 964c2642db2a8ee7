import type { Translate } from '@/i18n/translator';
import type { BoundControl, PartOf } from '@/lib/wire/bindings';

export function partName(t: Translate, control: BoundControl, part: PartOf<BoundControl>): string {
  switch (part) {
    case 'a':
    case 'b':
    case 'x':
    case 'y':
      return t('commands.parts.button', { letter: part.toUpperCase() });
    case 'servo1':
    case 'servo2':
    case 'servo3':
    case 'servo4':
      return t('commands.parts.servo', { number: Number(part.slice(-1)) });
    case 'forward':
      return t(control === 'motor' ? 'commands.parts.motorForward' : 'commands.parts.forward');
    default:
      return t(`commands.parts.${part}`);
  }
}
