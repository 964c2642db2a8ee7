import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useT } from '@/hooks/useLocale';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

export function DiscardButtons({ onKeep, onDiscard }: { onKeep(): void; onDiscard(): void }) {
  const t = useT();
  return (
    <ButtonRow>
      <Button label={t('common.discard.keep')} onPress={onKeep} />
      <Button label={t('common.discard.confirm')} kind="danger" onPress={onDiscard} />
    </ButtonRow>
  );
}

/** Asks before a screen with a half-filled form is left, by a button, a swipe or Android's Back. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }) {
  const t = useT();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isDirty, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  const stay = () => setLeaving(undefined);
  const leave = () => {
    stay();
    navigation.dispatch(leaving);
  };
  return (
    <Sheet title={t('common.discard.title')} onClose={stay}>
      <DiscardButtons onKeep={stay} onDiscard={leave} />
    </Sheet>
  );
}
