import { space } from '@/theme/theme';
import { CardHeader } from './Card';
import { Icon } from './Icon';
import { icons, type Glyph } from './icons';
import { Touchable } from './Touchable';

interface LinkRowProps {
  icon?: Glyph;
  title: string;
  subtitle?: string;
  onPress(): void;
}

/** A row of a ListCard that leads somewhere. */
export function LinkRow({ onPress, ...header }: LinkRowProps) {
  return (
    <Touchable onPress={onPress} style={{ paddingVertical: space.sm }}>
      <CardHeader {...header}>
        <Icon glyph={icons.next} color="secondaryText" size={18} />
      </CardHeader>
    </Touchable>
  );
}
