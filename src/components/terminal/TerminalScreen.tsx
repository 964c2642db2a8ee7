import { FlatList } from 'react-native';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { ControlScreen } from '@/components/controls/ControlScreen';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormText } from '@/components/ui/FormFields';
import { icons } from '@/components/ui/icons';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useLocale } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { commandSchema } from '@/lib/wire/command';

const schema = v.object({ command: commandSchema });

export function TerminalScreen() {
  const { t, formatTime } = useLocale();
  const { link, terminal } = useApp();
  const lines = useStore(terminal, (state) => state.lines);
  const isConnected = useIsConnected();
  const form = useSchemaForm(schema, { command: '' });
  const send = form.handleSubmit(async ({ command }) => {
    if ((await link.command(command)) === 'written') form.reset();
  });

  const footer = (
    <FormText
      control={form.control}
      name="command"
      kind="command"
      label={t('terminal.input')}
      onSubmitEditing={() => void send()}
      accessory={
        <IconButton
          kind="primary"
          icon={icons.send}
          label={t('terminal.send')}
          disabled={!isConnected}
          onPress={() => void send()}
        />
      }
    />
  );
  return (
    <ControlScreen title={t('terminal.title')} footer={footer} fixed>
      <FlatList
        data={lines}
        ListEmptyComponent={
          <EmptyState icon={icons.terminal} title={t('terminal.empty')} body={t('terminal.emptyHint')} />
        }
        renderItem={({ item: { at, dir, text } }) => (
          <Row>
            <Text variant="monoSmall" color="secondaryText">
              {formatTime(at)}
            </Text>
            <Text variant="monoSmall" color={dir === 'tx' ? 'primaryText' : 'successText'}>
              {t(`terminal.${dir}`)}
            </Text>
            <Text testID={`terminal-${dir}`} variant="mono" style={{ flex: 1 }}>
              {text}
            </Text>
          </Row>
        )}
      />
    </ControlScreen>
  );
}
