import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { IconButton } from '@/components/ui/Button';
import { icons } from '@/components/ui/icons';
import type { ScreenProps } from '@/components/ui/Screen';
import { useT } from '@/hooks/useLocale';
import type { ReadyControl } from '@/lib/controls/readyControls';
import { ControlScreen } from './ControlScreen';

interface ReadyControlScreenProps extends Pick<ScreenProps, 'actions' | 'footer' | 'fixed'> {
  control: ReadyControl;
}

/** The frame of the eight ready-made controls. */
export function ReadyControlScreen({
  control,
  actions,
  ...screen
}: PropsWithChildren<ReadyControlScreenProps>) {
  const t = useT();
  const openCode = () => router.navigate({ pathname: '/project', params: { id: control, tab: 'code' } });
  return (
    <ControlScreen
      {...screen}
      title={t(`${control}.title`)}
      actions={
        <>
          {actions}
          <IconButton icon={icons.code} label={t('controls.boardCode')} onPress={openCode} />
        </>
      }
    />
  );
}
