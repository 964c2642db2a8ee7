import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { icons } from '@/components/ui/icons';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import type { SwitchItem } from '@/lib/switches/switch';
import { space } from '@/theme/theme';

interface EditableSwitchRowProps {
  item: SwitchItem;
  handle: ReactNode;
  onEdit(): void;
}

export function EditableSwitchRow({ item, handle, onEdit }: EditableSwitchRowProps) {
  const t = useT();
  const { switches, notices } = useApp();
  const named = { name: item.label };
  const remove = () => notices.showDeleted(named.name, switches.remove(item.id));

  return (
    <Card style={{ flexDirection: 'row', alignItems: 'center', gap: 0, paddingHorizontal: space.xs }}>
      {handle}
      <Column gap="none" fill>
        <Text variant="cardTitle">{item.label}</Text>
        <Text variant="monoSmall" color="secondaryText" numberOfLines={1}>
          {`${item.onCmd} / ${item.offCmd}`}
        </Text>
      </Column>
      <IconButton icon={icons.edit} label={t('common.editNamed', named)} onPress={onEdit} />
      <IconButton icon={icons.delete} label={t('common.deleteNamed', named)} onPress={remove} />
    </Card>
  );
}
