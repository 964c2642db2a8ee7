import { useStore } from 'zustand';
import { GestureButton } from '@/components/controls/GestureButton';
import { Slider } from '@/components/controls/Slider';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useBindings } from '@/hooks/useBindings';
import { useT } from '@/hooks/useLocale';
import { speedRange } from '@/lib/controls/speed';
import { rescale } from '@/lib/numbers';
import { isSameBinding } from '@/lib/wire/bindingForm';
import { SHARE_RANGE } from '@/store/car';
import { space } from '@/theme/theme';

/** Opening a screen sends nothing, so the board may not have the speed that is remembered here. */
export function SpeedCard() {
  const t = useT();
  const { car } = useApp();
  const isConnected = useIsConnected();
  const binding = useBindings('car').speed;
  const range = speedRange(binding);
  const speed = useStore(car, ({ speedShare }) => Math.round(rescale(speedShare, SHARE_RANGE, range)));
  const isSent = useStore(car, ({ speedSentAs }) => speedSentAs && isSameBinding(speedSentAs, binding));
  const send = (value: number) => car.sendSpeed(value, binding);
  const sendButton = (
    <GestureButton
      actsOn="lift"
      label={t('car.sendSpeed')}
      disabled={!isConnected}
      onPress={() => send(speed)}
      style={{ paddingHorizontal: space.sm }}
    >
      <Text variant="cardTitle" color="primaryText">
        {t('car.sendSpeed')}
      </Text>
    </GestureButton>
  );

  return (
    <Card>
      <Slider
        label={t('commands.parts.speed')}
        hint={isSent ? undefined : t('controls.notSent')}
        accessory={isSent ? undefined : sendButton}
        range={range}
        value={speed}
        disabled={!isConnected}
        onChange={send}
        onSettle={(value) => car.setState({ speedShare: rescale(value, range, SHARE_RANGE) })}
      />
    </Card>
  );
}
