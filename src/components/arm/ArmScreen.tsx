import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { ReadyControlScreen } from '@/components/controls/ReadyControlScreen';
import { ScrollRefContext } from '@/components/ui/scrollRef';
import { Segmented } from '@/components/ui/Segmented';
import { Column, Row } from '@/components/ui/Stack';
import { useApp } from '@/hooks/useApp';
import { useWindowShape } from '@/hooks/useLayout';
import { useT } from '@/hooks/useLocale';
import { space } from '@/theme/theme';
import { ArmActions } from './ArmActions';
import { ArmStage } from './ArmStage';
import { JointList } from './JointList';
import { PoseList } from './PoseList';
import { PoseSheet } from './PoseSheet';

const TABS = ['joints', 'poses'] as const;
/** Room for three readouts in enlarged text. */
const STAGE_MIN_HEIGHT = 156;

/** The drawing and Stop stay in view while the joints and poses scroll. A tablet shows both lists. */
export function ArmScreen() {
  const t = useT();
  const {
    connection,
    runs: { runner },
  } = useApp();
  const hasFailed = useStore(connection, ({ status }) => status.state === 'failed');
  const { isWide, isShort } = useWindowShape();
  const [tab, setTab] = useState<(typeof TABS)[number]>('joints');
  const [isSaving, setSaving] = useState(false);
  const isSideways = isWide && isShort;
  const showsBoth = isWide && !isShort;
  const showsJoints = showsBoth || tab === 'joints';
  const showsPoses = showsBoth || tab === 'poses';
  const actions = <ArmActions canSave={showsJoints} canPlay={showsPoses} onSave={() => setSaving(true)} />;

  return (
    <ReadyControlScreen control="arm" fixed onOpenCommands={() => runner.stop('arm')}>
      <Column gap="gap" fill style={isSideways && styles.sideways}>
        {/* On a phone held upright, the reason for a failure takes the drawing's room. */}
        {(isWide || !hasFailed) && (
          <Column gap="gap" style={{ flex: isSideways ? 0.85 : 0.45, minHeight: STAGE_MIN_HEIGHT }}>
            <ArmStage />
            {isSideways && actions}
          </Column>
        )}
        <Column gap="gap" fill>
          {!showsBoth && (
            <Segmented
              tabs
              label={t('arm.title')}
              options={TABS.map((value) => ({ value, label: t(`arm.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
          )}
          <Row gap="md" align="stretch" fill>
            {showsJoints && (
              <Pane>
                <JointList />
              </Pane>
            )}
            {showsPoses && (
              <Pane>
                <PoseList />
              </Pane>
            )}
          </Row>
        </Column>
        {!isSideways && actions}
      </Column>
      {isSaving && <PoseSheet onClose={() => setSaving(false)} />}
    </ReadyControlScreen>
  );
}

function Pane({ children }: PropsWithChildren) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      style={styles.pane}
      contentContainerStyle={styles.paneContent}
    >
      <ScrollRefContext value={scrollRef}>{children}</ScrollRefContext>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  sideways: { flexDirection: 'row' },
  pane: { flex: 1 },
  paneContent: { gap: space.gap },
});
