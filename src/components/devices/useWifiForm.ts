import { useEffect, useState } from 'react';
import { useApp } from '@/hooks/useApp';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { endpointOf, type WifiDevice } from '@/lib/devices/device';
import { wifiDeviceFrom, wifiFormSchema, wifiFormValues, type WifiFormOutput } from '@/lib/devices/wifiForm';
import type { LinkErrorCode } from '@/lib/link/errors';

type TestResult = { phase: 'running' } | { phase: 'done'; error?: LinkErrorCode };

/** The Wi-Fi form with its Test and Save, for a new device or an existing one. */
export function useWifiForm(existing?: WifiDevice, token?: string) {
  const { link, devices } = useApp();
  const form = useSchemaForm(wifiFormSchema, wifiFormValues(existing, token));
  const [testResult, setTestResult] = useState<TestResult>();
  const [trustedHost, setTrustedHost] = useState(existing?.plainTokenAllowed ? existing.host : undefined);

  // A result speaks only for the values that were tested.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => setTestResult(undefined) }),
    [form],
  );

  async function test(values: WifiFormOutput, trusted: string | undefined) {
    const running: TestResult = { phase: 'running' };
    setTrustedHost(trusted);
    setTestResult(running);
    const error = await link.test(endpointOf(wifiDeviceFrom(values, trusted), values.token));
    setTestResult((shown) => (shown === running ? { phase: 'done', error } : shown));
  }

  return {
    form,
    testResult,
    test: () => void form.handleSubmit((values) => void test(values, trustedHost))(),
    trustAndTest: () => void form.handleSubmit((values) => void test(values, values.host))(),
    async save(values: WifiFormOutput): Promise<WifiDevice | undefined> {
      const device = wifiDeviceFrom(values, trustedHost, existing);
      return (await devices.save(device, values.token)) ? device : undefined;
    },
  };
}

export type WifiForm = ReturnType<typeof useWifiForm>;
