import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useLocale } from '@/hooks/useLocale';
import { JOINTS, type JointId } from '@/lib/arm/joints';
import { currentStepId } from '@/store/runs';
import { space } from '@/theme/theme';
import { ArmDrawing } from './ArmDrawing';
import { useJoint } from './useJoint';

/** The drawing between its six angles, since most sliders are out of sight at any time. */
export const ArmStage = memo(function ArmStage() {
  return (
    <Card style={styles.stage}>
      <ArmDrawing style={styles.drawing} />
      <Readouts ids={JOINTS.slice(0, 3)} alignItems="flex-start" />
      <NowPlaying />
      <Readouts ids={JOINTS.slice(3)} alignItems="flex-end" />
    </Card>
  );
});

function Readouts({ ids, alignItems }: { ids: JointId[]; alignItems: 'flex-start' | 'flex-end' }) {
  return (
    <View aria-hidden style={styles.readouts}>
      {ids.map((id) => (
        <View key={id} style={{ alignItems }}>
          <Readout id={id} />
        </View>
      ))}
    </View>
  );
}

function Readout({ id }: { id: JointId }) {
  const { formatNumber } = useLocale();
  const { name, angle } = useJoint(id);
  // The sliders say the same in text of any size.
  const fitted = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
  return (
    <>
      <Text {...fitted} variant="caption" color="secondaryText">
        {name}
      </Text>
      <Text {...fitted} variant="mono">
        {`${formatNumber(angle)}°`}
      </Text>
    </>
  );
}

function NowPlaying() {
  const { arm, runs } = useApp();
  const playingId = useStore(runs, (state) => currentStepId(state, 'arm'));
  const name = useStore(arm, ({ poses }) => poses.find(({ id }) => id === playingId)?.name);
  return (
    <View testID="now-playing" style={styles.nowPlaying}>
      {name ? <Badge label={name} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, flexDirection: 'row', gap: 0, paddingVertical: space.xs, overflow: 'hidden' },
  drawing: { position: 'absolute', top: 0, bottom: 0, start: '15%', end: '15%' },
  readouts: { maxWidth: '38%', justifyContent: 'space-evenly' },
  nowPlaying: { flex: 1, alignItems: 'center', paddingTop: space.xs },
});
