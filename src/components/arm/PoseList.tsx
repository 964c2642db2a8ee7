import { memo, useState } from 'react';
import { useStore } from 'zustand';
import { EarlyEnd } from '@/components/autoRun/EarlyEnd';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { icons } from '@/components/ui/icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { SortableList } from '@/components/ui/SortableList';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { MAX_POSES, type Pose } from '@/lib/arm/poses';
import { PlaybackSheet } from './PlaybackSheet';
import { PoseRow } from './PoseRow';
import { PoseSheet } from './PoseSheet';

export function PoseList() {
  const t = useT();
  const { arm } = useApp();
  const poses = useStore(arm, (state) => state.poses);
  const { delayMs, loop, smooth } = useStore(arm, (state) => state.playback);
  const [editing, setEditing] = useState<Pose | 'playback'>();
  const stopEditing = () => setEditing(undefined);

  if (poses.length === 0) {
    return <EmptyState icon={icons.arm} title={t('arm.empty.title')} body={t('arm.empty.body')} />;
  }
  const summary = [
    t('autoRun.milliseconds', { ms: delayMs }),
    loop && t('autoRun.loop'),
    smooth && t('arm.playback.smooth'),
  ];
  return (
    <>
      <EarlyEnd source="arm" />
      <ListCard>
        <LinkRow
          icon={icons.autoRun}
          title={t('arm.playback.title')}
          subtitle={summary.filter(Boolean).join(' · ')}
          onPress={() => setEditing('playback')}
        />
      </ListCard>
      <PoseRows poses={poses} onEdit={setEditing} />
      <Text variant="caption" color="secondaryText" centered>
        {t('arm.poseCount', { saved: poses.length, max: MAX_POSES })}
      </Text>
      {editing === 'playback' ? (
        <PlaybackSheet onClose={stopEditing} />
      ) : (
        editing && <PoseSheet pose={editing} onClose={stopEditing} />
      )}
    </>
  );
}

const PoseRows = memo(function PoseRows({ poses, onEdit }: { poses: Pose[]; onEdit(pose: Pose): void }) {
  const { arm } = useApp();
  return (
    <SortableList
      items={poses}
      nameOf={({ name }) => name}
      onReorder={arm.poses.reorder}
      renderItem={(pose, handle) => <PoseRow pose={pose} handle={handle} onEdit={onEdit} />}
    />
  );
});
