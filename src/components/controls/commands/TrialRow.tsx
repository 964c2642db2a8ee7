import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { icons } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useBindings } from '@/hooks/useBindings';
import { useLinkEvent } from '@/hooks/useLinkEvent';
import { useT } from '@/hooks/useLocale';
import { planTrial, TrialPlayer, type TrialSetting } from '@/lib/controls/trial';
import type { Binding, Bindings, BoundControl, PartOf } from '@/lib/wire/bindings';
import { WireLine } from './WireLine';

interface TrialRowProps {
  control: BoundControl;
  part: PartOf<BoundControl>;
  /** Absent while the form has a fault. */
  binding?: Binding;
  onInvalid(): void;
}

function useTrialSetting(control: BoundControl, part: PartOf<BoundControl>): TrialSetting {
  const { motor, arm } = useApp();
  const { stop }: Partial<Bindings<BoundControl>> = useBindings(control);
  const servo = useStore(motor, ({ servos }) => servos.find(({ id }) => id === part));
  const joints = Object.fromEntries(arm.currentAngles().map((angle, index) => [`a${index + 1}`, angle]));
  return { control, part, stop: stop?.command, angles: servo ? { v: servo.angle } : joints };
}

/** Shows the lines that a binding would send as it is now typed, and sends them. */
export function TrialRow({ control, part, binding, onInvalid }: TrialRowProps) {
  const t = useT();
  const { link } = useApp();
  const isConnected = useIsConnected();
  const setting = useTrialSetting(control, part);
  const trial = binding && planTrial(setting, binding);
  const [player] = useState(() => new TrialPlayer(link));
  useLinkEvent('rest', player.end);
  useEffect(() => player.end, [player]);

  return (
    <Card>
      <Row>
        <Column gap="xs" fill>
          <Text variant="caption" color="secondaryText">
            {t('commands.trial')}
          </Text>
          <Row testID="trial-lines" gap="xs" wrap>
            <WireLine line={trial?.command ?? '–'} />
            {trial?.release ? (
              <>
                <Icon glyph={icons.next} color="secondaryText" size={16} />
                <WireLine line={trial.release} />
              </>
            ) : null}
          </Row>
        </Column>
        <Button
          icon={icons.play}
          label={t('commands.try')}
          disabled={!isConnected}
          onPress={() => (trial ? player.play(trial) : onInvalid())}
        />
      </Row>
    </Card>
  );
}
