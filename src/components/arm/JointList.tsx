import { memo, useState } from 'react';
import { View } from 'react-native';
import { Slider } from '@/components/controls/Slider';
import { IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { icons } from '@/components/ui/icons';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { JOINTS, type JointId } from '@/lib/arm/joints';
import { space } from '@/theme/theme';
import { JointSheet } from './JointSheet';
import { useJoint } from './useJoint';

export function JointList() {
  const [editing, setEditing] = useState<JointId>();
  return (
    <>
      <ListCard>
        {JOINTS.map((id) => (
          <JointSlider key={id} id={id} onEdit={setEditing} />
        ))}
      </ListCard>
      {editing && <JointSheet id={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}

const JointSlider = memo(function JointSlider({ id, onEdit }: { id: JointId; onEdit(id: JointId): void }) {
  const t = useT();
  const { arm } = useApp();
  const isConnected = useIsConnected();
  // Each move is stored at once, since a second finger's line must carry it. The slider need not follow.
  const [grabbedAt, setGrabbedAt] = useState<number>();
  const { name, limits, angle } = useJoint(id, grabbedAt);
  const move = (next: number) => {
    arm.moveJoint(id, next);
    if (grabbedAt === undefined) setGrabbedAt(next);
  };
  return (
    <View style={{ paddingVertical: space.sm }}>
      <Slider
        label={name}
        range={limits}
        value={angle}
        unit="°"
        disabled={!isConnected}
        onChange={move}
        onSettle={() => setGrabbedAt(undefined)}
        accessory={
          <IconButton icon={icons.edit} label={t('common.editNamed', { name })} onPress={() => onEdit(id)} />
        }
      />
    </View>
  );
});
