import { router, Stack, useIsFocused } from 'expo-router';
import { useState, type PropsWithChildren } from 'react';
import { IconButton } from '@/components/ui/Button';
import { icons } from '@/components/ui/icons';
import type { ScreenProps } from '@/components/ui/Screen';
import { useIsConnected } from '@/hooks/useApp';
import { endEveryHold } from '@/hooks/useHold';
import { useT } from '@/hooks/useLocale';
import type { ReadyControl } from '@/lib/controls/readyControls';
import { DEFAULT_BINDINGS, type BoundControl } from '@/lib/wire/bindings';
import { CommandSheet } from './commands/CommandSheet';
import { ControlScreen } from './ControlScreen';
import { KeepAwake } from './KeepAwake';

const MOTION_CONTROLS: readonly ReadyControl[] = ['car', 'gamepad', 'motor', 'arm'];
/** Thumbs work at the very edge of these, where iOS would take a push for a swipe back. */
const THUMB_CONTROLS: readonly ReadyControl[] = ['car', 'gamepad'];
const NO_SWIPE_BACK = { gestureEnabled: false };

const hasBindings = (control: string): control is BoundControl => control in DEFAULT_BINDINGS;

interface ReadyControlScreenProps extends Pick<ScreenProps, 'actions' | 'footer' | 'fixed'> {
  control: ReadyControl;
  /** The command sheet is about to cover Stop, so stop what moves with no finger on it. */
  onOpenCommands?(): void;
}

/** The frame of the eight ready-made controls. */
export function ReadyControlScreen({
  control,
  actions,
  onOpenCommands,
  children,
  ...screen
}: PropsWithChildren<ReadyControlScreenProps>) {
  const t = useT();
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const openCode = () => router.navigate({ pathname: '/project', params: { id: control, tab: 'code' } });
  return (
    <ControlScreen
      {...screen}
      onlySends={THUMB_CONTROLS.includes(control)}
      title={t(`${control}.title`)}
      actions={
        <>
          {actions}
          {hasBindings(control) && <CommandsButton control={control} onOpen={onOpenCommands} />}
          <IconButton icon={icons.code} label={t('controls.boardCode')} onPress={openCode} />
        </>
      }
    >
      {children}
      {MOTION_CONTROLS.includes(control) && isConnected && isFocused && <KeepAwake />}
      {THUMB_CONTROLS.includes(control) && <Stack.Screen options={NO_SWIPE_BACK} />}
    </ControlScreen>
  );
}

function CommandsButton({ control, onOpen }: { control: BoundControl; onOpen?(): void }) {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  const open = () => {
    onOpen?.();
    endEveryHold();
    setOpen(true);
  };
  return (
    <>
      <IconButton icon={icons.commands} label={t('commands.title')} onPress={open} />
      {isOpen && <CommandSheet control={control} onClose={() => setOpen(false)} />}
    </>
  );
}
