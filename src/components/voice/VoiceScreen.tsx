import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { ReadyControlScreen } from '@/components/controls/ReadyControlScreen';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { useApp } from '@/hooks/useApp';
import { useLocale } from '@/hooks/useLocale';
import { newId } from '@/lib/ids';
import type { VoicePhrase } from '@/lib/voice/phrase';
import { MicCard } from './MicCard';
import { OnlineConsent } from './OnlineConsent';
import { PhraseList } from './PhraseList';
import { PhraseSheet } from './PhraseSheet';
import { VoiceProblem } from './VoiceProblem';

export function VoiceScreen() {
  const { voice, services } = useApp();
  const locale = useLocale();
  const [editing, setEditing] = useState<VoicePhrase>();

  useFocusEffect(
    useCallback(() => {
      const check = () => void voice.session.check(locale);
      check();
      // The user may be back from allowing the microphone in the phone's settings.
      const stopWatching = services.lifecycle.onActiveChange((isActive) => isActive && check());
      return () => {
        stopWatching();
        voice.session.reset();
      };
    }, [voice, services, locale]),
  );

  function edit(phrase: VoicePhrase) {
    voice.session.cancel();
    setEditing(phrase);
  }

  function add(phrase: string) {
    if (voice.checkRoom(voice.getState().phrases.length)) edit({ id: newId(), phrase, command: '' });
  }

  const microphone = (
    <>
      <VoiceProblem blocking />
      <MicCard onAddPhrase={add} />
      <OnlineConsent />
    </>
  );
  return (
    <ReadyControlScreen control="voice">
      <TwoPanes first={microphone}>
        <PhraseList onAdd={() => add('')} onEdit={edit} />
      </TwoPanes>
      {editing && <PhraseSheet phrase={editing} onClose={() => setEditing(undefined)} />}
    </ReadyControlScreen>
  );
}
