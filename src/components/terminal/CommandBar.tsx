import { useState } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormFields';
import { icons } from '@/components/ui/icons';
import { Segmented } from '@/components/ui/Segmented';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useWindowShape } from '@/hooks/useLayout';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { commandSchema, LINE_ENDINGS } from '@/lib/wire/command';
import { lineEndingOptions } from './lineEndingOptions';

const schema = v.object({ command: commandSchema });

/** The field and the line ending, which starts from the setting and leaves it as it is. */
export function CommandBar({ onSend }: { onSend(): void }) {
  const t = useT();
  const { link, settings, connection } = useApp();
  const { isWide } = useWindowShape();
  const isConnected = useIsConnected();
  // A request holds the command alone.
  const isHttp = useStore(
    connection,
    ({ device }) => device?.transport === 'wifi' && device.protocol === 'http',
  );
  const [ending, setEnding] = useState(settings.getState().lineEnding);
  const form = useSchemaForm(schema, { command: '' });

  // The field is free for the next command at once, and gets this one back if it did not go.
  const send = form.handleSubmit(async ({ command }) => {
    form.reset();
    onSend();
    const outcome = await link.command(command, { ending: LINE_ENDINGS[ending] });
    if (outcome !== 'written' && form.getValues('command') === '') form.setValue('command', command);
  });

  const Layout = isWide ? Row : Column;
  return (
    <Layout gap={isWide ? 'md' : 'sm'} align={isWide ? 'flex-end' : 'stretch'}>
      <FormText
        control={form.control}
        name="command"
        kind="command"
        label={t('terminal.input')}
        enterKeyHint="send"
        blurOnSubmit={false}
        disableFullscreenUI
        onSubmitEditing={() => void send()}
        style={isWide && { flex: 1 }}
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
      {isHttp ? (
        <Text variant="caption" color="secondaryText">
          {t('terminal.noEndingOverHttp')}
        </Text>
      ) : (
        <Row wrap fill={isWide}>
          <Text aria-hidden variant="label" color="secondaryText">
            {t('terminal.ending')}
          </Text>
          <View style={{ flexGrow: 1, flexBasis: 180, maxWidth: '100%' }}>
            <Segmented
              label={t('terminal.ending')}
              options={lineEndingOptions(t)}
              value={ending}
              onChange={setEnding}
            />
          </View>
        </Row>
      )}
    </Layout>
  );
}
