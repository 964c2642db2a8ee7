import { useState } from 'react';
import { icons } from '@/components/ui/icons';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useBindings } from '@/hooks/useBindings';
import type { HoldEnd } from '@/hooks/useHold';
import { useT } from '@/hooks/useLocale';
import { PadGroup } from '@/lib/controls/padGroup';

export const HEADING_ICONS = { forward: icons.up, back: icons.down, left: icons.left, right: icons.right };
export type Heading = keyof typeof HEADING_ICONS;

/** The props of four direction pads and of their Stop button, which steer one vehicle together. */
export function useSteering(control: 'car' | 'gamepad') {
  const t = useT();
  const { link } = useApp();
  const disabled = !useIsConnected();
  const bindings = useBindings(control);
  const name = `${control}.drive`;
  const [pads] = useState(() => new PadGroup(link, name));

  return {
    pad: (heading: Heading) => ({
      label: t(`commands.parts.${heading}`),
      disabled,
      onPress: () => pads.press(heading, { ...bindings[heading], release: bindings.stop.command }),
      onRelease: (how: HoldEnd) => (how === 'lifted' ? pads.lift(heading) : pads.letGo()),
    }),
    stop: { disabled, onPress: () => void link.stop(name, bindings.stop.command) },
  };
}

export type Steering = ReturnType<typeof useSteering>;
