import { useRef } from 'react';
import { useStore } from 'zustand';
import { ControlScreen } from '@/components/controls/ControlScreen';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { icons } from '@/components/ui/icons';
import { useApp } from '@/hooks/useApp';
import { useCopy } from '@/hooks/useCopy';
import { useLocale } from '@/hooks/useLocale';
import { logAsText } from '@/lib/terminal/log';
import { CommandBar } from './CommandBar';
import { Log, type LogHandle } from './Log';

export function TerminalScreen() {
  const { t, formatTime } = useLocale();
  const { terminal, notices } = useApp();
  const isEmpty = useStore(terminal, ({ lines }) => lines.length === 0);
  const log = useRef<LogHandle>(null);
  const copy = useCopy();
  const copyLog = () => copy(logAsText(log.current?.lines ?? [], formatTime));
  const clear = () => notices.show({ tone: 'info', key: 'terminal.cleared', undo: terminal.clear() });

  return (
    <ControlScreen
      title={t('terminal.title')}
      fixed
      actions={
        <>
          <IconButton icon={icons.copy} label={t('common.copy')} disabled={isEmpty} onPress={copyLog} />
          <IconButton icon={icons.delete} label={t('terminal.clear')} disabled={isEmpty} onPress={clear} />
        </>
      }
      footer={<CommandBar onSend={() => log.current?.follow()} />}
    >
      {isEmpty ? (
        <EmptyState icon={icons.terminal} title={t('terminal.empty')} body={t('terminal.emptyHint')} />
      ) : (
        <Log ref={log} />
      )}
    </ControlScreen>
  );
}
