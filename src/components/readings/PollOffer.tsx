import { useState } from 'react';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FormText } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { WifiDevice } from '@/lib/devices/device';
import { pollFields, wifiFormValues } from '@/lib/devices/wifiForm';
import { commandSchema } from '@/lib/wire/command';

const schema = v.object({ ...pollFields, pollCommand: commandSchema });

/** An HTTP board cannot speak first, so until it has given a reading this offers to ask it. */
export function PollOffer() {
  const t = useT();
  const { connection, readings } = useApp();
  const device = useStore(connection, ({ device, status }) =>
    status.state === 'connected' ? device : undefined,
  );
  const isReceiving = useStore(readings, (state) => state.isReceiving);
  const [editing, setEditing] = useState<WifiDevice>();

  return (
    <>
      {!isReceiving && device?.transport === 'wifi' && device.protocol === 'http' && (
        <Callout body={t('readings.poll.body')}>
          <Button label={t('readings.poll.title')} onPress={() => setEditing(device)} />
        </Callout>
      )}
      {editing && <PollSheet device={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}

function PollSheet({ device, onClose }: { device: WifiDevice; onClose(): void }) {
  const t = useT();
  const { devices } = useApp();
  const form = useSchemaForm(schema, wifiFormValues(device));
  return (
    <FormSheet
      title={t('readings.poll.title')}
      form={form}
      onSave={({ pollCommand: command, pollIntervalMs: intervalMs }) =>
        devices.update(device.id, { poll: { command, intervalMs } })
      }
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="pollCommand"
        kind="command"
        label={t('devices.form.pollCommand')}
        hint={t('readings.poll.hint')}
      />
      <FormText
        control={form.control}
        name="pollIntervalMs"
        kind="number"
        label={t('devices.form.pollInterval')}
      />
    </FormSheet>
  );
}
