import * as v from 'valibot';
import { allStopLines } from '@/lib/run/stopLines';
import { MAX_PHRASES, phraseSchema } from '@/lib/voice/phrase';
import { AT_REST, VoiceSession } from '@/lib/voice/voiceSession';
import type { StoreContext } from './context';
import { limitTo, listActions } from './listActions';

const schema = v.object({
  phrases: v.array(phraseSchema),
  /** The user has agreed that speech may go to the phone maker's service. */
  onlineAllowed: v.boolean(),
});

export async function openVoice({ vault, link, services, notices, bindings }: StoreContext) {
  const checkRoom = limitTo(MAX_PHRASES, 'voice.phrases.full', notices);
  const store = await vault.open(
    { name: 'voice', version: 1, schema, defaults: { phrases: [], onlineAllowed: false } },
    AT_REST,
  );
  const session = new VoiceSession(services.speech, {
    phrases: () => store.getState().phrases,
    stopLines: () => allStopLines(bindings.getState().overrides),
    hasConsent: () => store.getState().onlineAllowed,
    send: (command) => link.command(command),
    show: (changes) => store.setState(changes),
  });

  services.lifecycle.onActiveChange((isActive) => session.setActive(isActive));
  // What was said to one board must not reach the next.
  link.events.on('status', ({ state }) => state !== 'connected' && session.cancel());
  store.subscribe(({ phrases, onlineAllowed, match }, before) => {
    const isEdited = phrases !== before.phrases;
    if (isEdited && match) session.reset();
    else if (isEdited || (before.onlineAllowed && !onlineAllowed)) session.cancel();
  });

  return Object.assign(store, {
    checkRoom,
    session,
    ...listActions(
      () => store.getState().phrases,
      (phrases) => store.setState({ phrases }),
      checkRoom,
    ),
    allowOnline: (onlineAllowed: boolean) => store.setState({ onlineAllowed }),
  });
}
