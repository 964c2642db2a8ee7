import type { ColorName } from '@/theme/theme';
import { icons, type Glyph } from './icons';

export type Tone = 'info' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { ink: ColorName; wash: ColorName; glyph: Glyph }> = {
  info: { ink: 'primaryText', wash: 'primaryWash', glyph: icons.info },
  success: { ink: 'successText', wash: 'successWash', glyph: icons.success },
  warning: { ink: 'warningText', wash: 'warningWash', glyph: icons.warning },
  danger: { ink: 'dangerText', wash: 'dangerWash', glyph: icons.warning },
};
