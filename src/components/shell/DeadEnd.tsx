import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { icons } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { useT } from '@/hooks/useLocale';
import { TopBarLogo } from './Logo';

interface DeadEndProps {
  reason: 'notFound' | 'crash';
  /** Runs before going Home. */
  onLeave?(): Promise<void>;
}

/** A page that says why there is nothing here, and leads Home. */
export function DeadEnd({ reason, onLeave, children }: PropsWithChildren<DeadEndProps>) {
  const t = useT();

  async function goHome() {
    await onLeave?.();
    router.dismissTo('/');
  }

  return (
    <Screen title={t('common.appName')} leading={<TopBarLogo />}>
      <EmptyState icon={icons.warning} title={t(`common.${reason}.title`)} body={t(`common.${reason}.body`)}>
        {children}
        <Button kind="primary" label={t('common.goHome')} onPress={() => void goHome()} />
      </EmptyState>
    </Screen>
  );
}
