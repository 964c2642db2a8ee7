import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { icons } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useCopy } from '@/hooks/useCopy';
import { useLocale, useT } from '@/hooks/useLocale';
import type { TextKey } from '@/i18n/keys';
import type { DiagnosticEntry } from '@/store/diagnostics';
import { SheetRow } from './SettingRows';

export function DiagnosticsLogRow() {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <SheetRow label={t('settings.diagnostics.log')} onPress={() => setOpen(true)} />
      {isOpen && <LogSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function headlineOf(entry: DiagnosticEntry): TextKey {
  switch (entry.event) {
    case 'status':
      return `link.state.${entry.state}`;
    case 'warning':
      return `link.warnings.${entry.code}`;
    case 'unsent':
      return 'settings.diagnostics.unsent';
    case 'boardStopped':
      return 'link.boardStopped';
  }
}

function LogSheet({ onClose }: { onClose(): void }) {
  const { t, formatTime } = useLocale();
  const copy = useCopy();
  const entries = useStore(useApp().diagnostics, (state) => state.entries);
  const describe = (entry: DiagnosticEntry) =>
    t(headlineOf(entry)) + (entry.cause ? ` · ${t(`link.errors.${entry.cause}.title`)}` : '');
  const copyAll = () =>
    copy(entries.map((entry) => `${new Date(entry.at).toISOString()} ${describe(entry)}`).join('\n'));

  const footer = (
    <Button
      kind="primary"
      icon={icons.copy}
      label={t('common.copy')}
      disabled={entries.length === 0}
      onPress={() => {
        copyAll();
        // The sheet would cover the toast that confirms the copy.
        onClose();
      }}
    />
  );
  return (
    <Sheet title={t('settings.diagnostics.log')} onClose={onClose} footer={footer}>
      <Column>
        {entries.length === 0 && <Text color="secondaryText">{t('settings.diagnostics.empty')}</Text>}
        {entries
          .map((entry, index) => (
            <Row key={index} accessible gap="gap" align="flex-start">
              <Text variant="monoSmall" color="secondaryText">
                {formatTime(entry.at)}
              </Text>
              <Text testID="diagnostic" variant="monoSmall" style={{ flex: 1 }}>
                {describe(entry)}
              </Text>
            </Row>
          ))
          .reverse()}
      </Column>
    </Sheet>
  );
}
