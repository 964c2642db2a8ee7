import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { limitedAngle, type JointId } from '@/lib/arm/joints';

/** One joint as it is shown. Only its own moves render, and with `frozenAt` not even those. */
export function useJoint(id: JointId, frozenAt?: number) {
  const t = useT();
  const { arm } = useApp();
  const joints = useStore(arm, (state) => state.joints);
  const angle = useStore(arm.position, ({ angles }) => frozenAt ?? limitedAngle(angles, joints, id));
  const { name, limits } = joints[id];
  return { name: name || t(`arm.jointNames.${id}`), limits, angle };
}
