import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { LinkProblem } from '@/components/link/LinkProblem';
import { Button, IconButton } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FormChoice, FormText, FormToggle } from '@/components/ui/FormFields';
import { icons } from '@/components/ui/icons';
import { Row } from '@/components/ui/Stack';
import { useT } from '@/hooks/useLocale';
import { spreadAddress } from '@/lib/devices/wifiForm';
import type { WifiForm } from './useWifiForm';

const ADDRESS_FIELDS = ['host', 'port', 'protocol', 'path', 'tls'] as const;

export function WifiFields({ wifiForm: { form } }: { wifiForm: WifiForm }) {
  const t = useT();
  const { control } = form;
  const protocol = useWatch({ control, name: 'protocol' });
  const [showsToken, setShowsToken] = useState(false);

  function tidyAddress() {
    const typed = form.getValues();
    const tidy = spreadAddress(typed);
    for (const name of ADDRESS_FIELDS) {
      if (tidy[name] !== typed[name]) form.setValue(name, tidy[name], { shouldDirty: true });
    }
  }

  return (
    <>
      <FormText control={control} name="name" label={t('devices.form.name')} />
      <FormText
        control={control}
        name="host"
        kind="address"
        label={t('devices.form.host')}
        hint={t('devices.form.hostHint')}
        onBlur={tidyAddress}
      />
      <FormChoice
        control={control}
        name="protocol"
        label={t('devices.form.protocol')}
        options={[
          { value: 'ws', label: t('devices.form.ws') },
          { value: 'http', label: t('devices.form.http') },
        ]}
      />
      <Row align="flex-start">
        <FormText
          control={control}
          name="port"
          kind="number"
          label={t('devices.form.port')}
          style={{ flex: 1 }}
        />
        {protocol === 'ws' && (
          <FormText
            control={control}
            name="path"
            kind="address"
            label={t('devices.form.path')}
            style={{ flex: 1 }}
          />
        )}
      </Row>
      <FormText
        control={control}
        name="token"
        kind="command"
        secureTextEntry={!showsToken}
        label={t('devices.form.token')}
        hint={t('devices.form.tokenHint')}
        accessory={
          <IconButton
            kind="outline"
            icon={showsToken ? icons.hide : icons.show}
            label={t(showsToken ? 'devices.form.hideToken' : 'devices.form.showToken')}
            onPress={() => setShowsToken(!showsToken)}
          />
        }
      />
      <FormToggle
        control={control}
        name="tls"
        label={t('devices.form.tls')}
        hint={t('devices.form.tlsHint')}
      />
      {protocol === 'http' && (
        <>
          <FormText
            control={control}
            name="pollCommand"
            kind="command"
            label={t('devices.form.pollCommand')}
            hint={t('devices.form.pollHint')}
          />
          <FormText
            control={control}
            name="pollIntervalMs"
            kind="number"
            label={t('devices.form.pollInterval')}
          />
        </>
      )}
    </>
  );
}

export function TestButton({ wifiForm: { test, testResult } }: { wifiForm: WifiForm }) {
  const t = useT();
  return <Button label={t('devices.form.test')} busy={testResult?.phase === 'running'} onPress={test} />;
}

export function TestOutcome({ wifiForm: { testResult, trustAndTest } }: { wifiForm: WifiForm }) {
  const t = useT();
  if (testResult?.phase !== 'done') return null;
  if (testResult.error) return <LinkProblem code={testResult.error} onAllowPlainToken={trustAndTest} />;
  return <Callout tone="success" title={t('devices.form.testPassed')} />;
}
