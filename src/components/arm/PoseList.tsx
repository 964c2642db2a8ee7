import { memo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { EarlyEnd } from '@/components/autoRun/EarlyEnd';
import { IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { glyph, icons } from '@/components/ui/icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { SortableList } from '@/components/ui/SortableList';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useFirstScreenful } from '@/hooks/useFirstScreenful';
import { useT } from '@/hooks/useLocale';
import { MAX_POSES, type Pose } from '@/lib/arm/poses';
import { radius, space } from '@/theme/theme';
import { PlaybackSheet } from './PlaybackSheet';
import { PoseRow } from './PoseRow';
import { PoseSheet } from './PoseSheet';

const REORDER = glyph('arrow.up.arrow.down', 'swap_vert');

export function PoseList() {
  const t = useT();
  const { arm } = useApp();
  const poses = useStore(arm, (state) => state.poses);
  const { delayMs, loop, smooth } = useStore(arm, (state) => state.playback);
  const [editing, setEditing] = useState<Pose | 'playback'>();
  const [isReordering, setReordering] = useState(false);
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
      <EarlyEnd source="arm" title={t('autoRun.endedEarly')} />
      <Row gap="gap" align="stretch">
        <Column fill>
          <ListCard>
            <LinkRow
              icon={icons.autoRun}
              title={t('arm.playback.title')}
              subtitle={summary.filter(Boolean).join(' · ')}
              onPress={() => setEditing('playback')}
            />
          </ListCard>
        </Column>
        <IconButton
          kind={isReordering ? 'primary' : 'outline'}
          icon={isReordering ? icons.check : REORDER}
          label={t(isReordering ? 'common.done' : 'arm.reorder')}
          onPress={() => setReordering(!isReordering)}
          style={{ paddingHorizontal: space.md, borderRadius: radius.card }}
        />
      </Row>
      <PoseRows poses={poses} isReordering={isReordering} onEdit={setEditing} />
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

interface PoseRowsProps {
  poses: Pose[];
  isReordering: boolean;
  onEdit(pose: Pose): void;
}

/** Rows that can be dragged are slower to draw and to tap, so they are plain until the user asks. */
const PoseRows = memo(function PoseRows({ poses, isReordering, onEdit }: PoseRowsProps) {
  const { arm } = useApp();
  const drawn = useFirstScreenful(poses);
  const row = (pose: Pose, handle?: ReactNode) => (
    <PoseRow key={pose.id} pose={pose} handle={handle} onEdit={onEdit} />
  );
  if (!isReordering) return drawn.map((pose) => row(pose));
  return (
    <SortableList items={poses} nameOf={({ name }) => name} onReorder={arm.poses.reorder} renderItem={row} />
  );
});
