import { useStore } from 'zustand';
import { RunningBanner } from '@/components/autoRun/RunningBanner';
import { useRunningSource } from '@/components/autoRun/useRun';
import { StopButton } from '@/components/controls/StopButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { icons } from '@/components/ui/icons';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useHaptics } from '@/hooks/useHaptics';
import { useT } from '@/hooks/useLocale';

interface ArmActionsProps {
  canSave: boolean;
  canPlay: boolean;
  onSave(): void;
}

/** Stop has a place of its own, so that a second tap on it cannot start the arm again. */
export function ArmActions({ canSave, canPlay, onSave }: ArmActionsProps) {
  const t = useT();
  const haptic = useHaptics();
  const { arm, runs } = useApp();
  const isConnected = useIsConnected();
  const hasPoses = useStore(arm, ({ poses }) => poses.length > 0);
  const running = useRunningSource();
  const playAll = () => {
    arm.playAll();
    haptic('tick');
  };

  return (
    <>
      {running === 'autoRun' && <RunningBanner />}
      <ButtonRow>
        {(canSave || !hasPoses) && (
          <Button icon={icons.add} label={t('arm.savePose')} onPress={() => arm.checkRoom() && onSave()} />
        )}
        {canPlay && hasPoses && (
          <Button
            kind="primary"
            icon={icons.play}
            label={t('arm.playAll')}
            disabled={!isConnected || running === 'arm'}
            onPress={playAll}
          />
        )}
        <StopButton disabled={!running} onPress={() => runs.runner.stop()} />
      </ButtonRow>
    </>
  );
}
