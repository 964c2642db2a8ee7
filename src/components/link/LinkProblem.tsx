import { router, usePathname } from 'expo-router';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { icons } from '@/components/ui/icons';
import { useApp } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import type { LinkErrorCode } from '@/lib/link/errors';
import type { SettingsPage } from '@/lib/services';

const SETTINGS_PAGES: Partial<Record<LinkErrorCode, SettingsPage>> = {
  bluetoothOff: 'bluetooth',
  permissionDenied: 'app',
  locationOff: 'location',
};
const MENDED_IN_DEVICES: readonly LinkErrorCode[] = [
  'accessRefused',
  'deviceUnknown',
  'httpNotFound',
  'httpRedirect',
];

interface LinkProblemProps {
  code: LinkErrorCode;
  onRetry?(): void;
  onAllowPlainToken?(): void;
}

/** A problem with its remedy, and the way to it. */
export function LinkProblem({ code, onRetry, onAllowPlainToken }: LinkProblemProps) {
  const t = useT();
  const { open } = useApp().services.systemSettings;
  const isOnDevices = usePathname() === '/devices';
  const page = SETTINGS_PAGES[code];
  const asksConsent = code === 'tokenNeedsConsent';

  return (
    <Callout
      tone={asksConsent ? 'warning' : 'danger'}
      title={t(`link.errors.${code}.title`)}
      body={t(`link.errors.${code}.hint`)}
    >
      {asksConsent && <Button label={t('link.sendTokenAnyway')} onPress={onAllowPlainToken} />}
      {!asksConsent && onRetry && (
        <Button icon={icons.retry} label={t('common.tryAgain')} onPress={onRetry} />
      )}
      {page && open && <Button label={t('common.openSettings')} onPress={() => open(page)} />}
      {!isOnDevices && MENDED_IN_DEVICES.includes(code) && (
        <Button label={t('link.manage')} onPress={() => router.push('/devices')} />
      )}
    </Callout>
  );
}

/** Why the connection failed, for as long as it has. */
export function ConnectionProblem() {
  const { connection } = useApp();
  const { state, lastError } = useStore(connection, ({ status }) => status);
  if (state !== 'failed' || !lastError) return null;
  return (
    <LinkProblem code={lastError} onRetry={connection.retry} onAllowPlainToken={connection.allowPlainToken} />
  );
}
