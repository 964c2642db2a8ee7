import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { icons } from '@/components/ui/icons';
import { BOARDS } from '@/content/boards';
import type { Build } from '@/content/projects';
import { useApp } from '@/hooks/useApp';
import { useCopy } from '@/hooks/useCopy';
import { useT } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { joinSketch } from '@/lib/sketch/joinSketch';
import { maskSecrets, wifiDetailsSchema } from '@/lib/sketch/wifiDetails';
import { CodeListing } from './CodeListing';
import { WifiDetailsCard } from './WifiDetailsCard';

export function CodePage(build: Build) {
  const t = useT();
  const copy = useCopy();
  const { learn } = useApp();
  const wifi = useStore(learn, (state) => state.wifi);
  const form = useSchemaForm(wifiDetailsSchema, wifi);
  const [showsSecrets, setShowsSecrets] = useState(false);
  const usesWifi = !BOARDS[build.board].bleName;

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => learn.setState({ wifi: { ...values, token: values.token.trim() } }),
      }),
    [form, learn],
  );

  function copySketch() {
    if (usesWifi) void form.handleSubmit((details) => copy(joinSketch(build, details)))();
    else copy(joinSketch(build));
  }

  return (
    <>
      {usesWifi && (
        <WifiDetailsCard form={form} showsSecrets={showsSecrets} onShowSecrets={setShowsSecrets} />
      )}
      <Button kind="primary" icon={icons.copy} label={t('learn.code.copy')} onPress={copySketch} />
      <CodeListing code={joinSketch(build, showsSecrets ? wifi : maskSecrets(wifi))} />
    </>
  );
}
