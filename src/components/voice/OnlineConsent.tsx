import { useStore } from 'zustand';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ToggleRow } from '@/components/ui/Toggle';
import { useApp } from '@/hooks/useApp';
import { useLocale } from '@/hooks/useLocale';

/** Asks before speech first leaves the phone, and lets the user take the answer back. */
export function OnlineConsent() {
  const locale = useLocale();
  const { t } = locale;
  const { voice } = useApp();
  const isAllowed = useStore(voice, ({ onlineAllowed }) => onlineAllowed);
  const isNeeded = useStore(voice, ({ recogniser }) => recogniser?.isOnDevice === false);
  const isAsking = useStore(voice, ({ phase }) => phase === 'askingConsent');

  function close() {
    if (voice.getState().onlineAllowed) void voice.session.start(locale);
    else voice.session.reset();
  }

  return (
    <>
      {(isNeeded || isAllowed) && (
        <ListCard>
          <ToggleRow
            label={t('voice.online.label')}
            hint={t('voice.online.hint')}
            value={isAllowed}
            onChange={voice.allowOnline}
          />
        </ListCard>
      )}
      {isAsking && (
        <ConfirmSheet
          kind="primary"
          title={t('voice.online.askTitle')}
          body={t('voice.online.askBody')}
          confirmLabel={t('voice.online.allow')}
          onConfirm={() => voice.allowOnline(true)}
          onClose={close}
        />
      )}
    </>
  );
}
