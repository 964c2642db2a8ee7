import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useLocale } from '@/hooks/useLocale';
import { LANGUAGES } from '@/i18n/languages';
import { isBlocking } from '@/lib/voice/voiceSession';
import { useAnnouncement } from './useAnnouncement';

/** Why nothing can be heard (`blocking`), or why nothing was heard this time. */
export function VoiceProblem({ blocking = false }: { blocking?: boolean }) {
  const locale = useLocale();
  const { t, language } = locale;
  const { voice, services } = useApp();
  const { open } = services.systemSettings;
  const isConnected = useIsConnected();
  const problem = useStore(voice, (state) =>
    isBlocking(state.problem) === blocking ? state.problem : undefined,
  );
  const title = problem && t(`voice.problems.${problem}.title`);
  useAnnouncement(title);
  if (!problem) return null;

  const retry = () => void (isConnected ? voice.session.start(locale) : voice.session.check(locale));
  return (
    <Callout
      tone={blocking ? 'danger' : 'warning'}
      title={title}
      body={t(`voice.problems.${problem}.hint`, { language: LANGUAGES[language].name })}
    >
      {problem === 'permissionDenied' && open && (
        <Button label={t('common.openSettings')} onPress={() => open('app')} />
      )}
      {blocking && <Button label={t('common.tryAgain')} onPress={retry} />}
    </Callout>
  );
}
