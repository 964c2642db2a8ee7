import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { GestureButton } from '@/components/controls/GestureButton';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Card, IconSquare } from '@/components/ui/Card';
import { icons } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useHaptics } from '@/hooks/useHaptics';
import { useT } from '@/hooks/useLocale';
import { isSamePosition, withinLimits } from '@/lib/arm/joints';
import type { Pose } from '@/lib/arm/poses';
import { currentStepId } from '@/store/runs';
import { radius, space } from '@/theme/theme';
import { AnglesText } from './AnglesText';

interface PoseRowProps {
  pose: Pose;
  handle?: ReactNode;
  onEdit(pose: Pose): void;
}

export function PoseRow({ pose, handle, onEdit }: PoseRowProps) {
  const { id, name, angles } = pose;
  const t = useT();
  const haptic = useHaptics();
  const { arm, runs } = useApp();
  const isConnected = useIsConnected();
  const isPlaying = useStore(runs, (state) => currentStepId(state, 'arm') === id);
  const isLimited = useStore(arm, ({ joints }) => !isSamePosition(angles, withinLimits(angles, joints)));
  const play = () => {
    arm.play(pose);
    haptic('tick');
  };

  return (
    <Card testID="pose" selected={isPlaying} style={styles.card}>
      <GestureButton
        actsOn="lift"
        label={t('arm.playNamed', { name })}
        disabled={!isConnected}
        onPress={play}
        style={styles.play}
      >
        <IconSquare glyph={icons.play} active={isPlaying} />
        <Column gap="none" fill>
          <Row>
            <Text variant="cardTitle" style={styles.name}>
              {name}
            </Text>
            {isPlaying && <Badge label={t('arm.playing')} />}
          </Row>
          <AnglesText angles={angles} />
          {isLimited && (
            <Text variant="caption" color="warningText">
              {t('arm.limited')}
            </Text>
          )}
        </Column>
      </GestureButton>
      <IconButton icon={icons.edit} label={t('common.editNamed', { name })} onPress={() => onEdit(pose)} />
      {handle}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingEnd: space.xs,
    borderRadius: radius.tile,
  },
  play: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingStart: space.card,
    paddingVertical: space.gap,
  },
  name: { flexShrink: 1 },
});
