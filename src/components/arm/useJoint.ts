import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { limitedAngle, type JointId } from '@/lib/arm/joints';

/** One joint as it is shown. A move of another joint renders nothing. */
export function useJoint(id: JointId) {
  const t = useT();
  const { arm } = useApp();
  const joints = useStore(arm, (state) => state.joints);
  const angle = useStore(arm.position, ({ angles }) => limitedAngle(angles, joints, id));
  const { name, limits } = joints[id];
  return { name: name || t(`arm.jointNames.${id}`), limits, angle };
}
