import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MAX_LISTEN_MS } from '@/lib/voice/voiceSession';
import { memoryContext } from '../../test/support/memoryContext';
import { openVoice } from './voice';

const ENGLISH = { language: 'en', speechLocale: 'en-US' };
const settle = () => vi.advanceTimersByTimeAsync(0);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function startVoice(speechTraits = {}, onlineAllowed = false) {
  const context = await memoryContext();
  Object.assign(context.speech, speechTraits);
  const voice = await openVoice(context);
  voice.put({ id: 'a', phrase: 'go', command: 'F' });
  voice.allowOnline(onlineAllowed);
  void voice.session.start(ENGLISH);
  await settle();
  return { ...context, voice };
}

test('a language that only seems installed leads to the question, and not to the service', async () => {
  const { voice, speech } = await startVoice();
  speech.fail('service-not-allowed');
  await settle();
  expect(voice.getState().phase).toBe('askingConsent');
  expect(speech.starts.map((start) => start.requiresOnDeviceRecognition)).toEqual([true]);
});

test('a device that failed once is tried again on return to the screen', async () => {
  const { voice, speech } = await startVoice();
  speech.fail('network');
  await settle();
  expect(voice.getState().recogniser.isOnDevice).toBe(false);
  voice.session.reset();
  await voice.session.check(ENGLISH);
  expect(voice.getState().recogniser.isOnDevice).toBe(true);
});

test('with consent the device is still tried first, and the service after it', async () => {
  const { speech } = await startVoice({}, true);
  speech.fail('language-not-supported');
  await settle();
  expect(speech.starts.map((start) => start.requiresOnDeviceRecognition)).toEqual([true, false]);
  expect(speech.isListening).toBe(true);
});

test.each([
  ['withdrawing consent', ({ voice }) => voice.allowOnline(false)],
  ['deleting all data', ({ vault }) => vault.wipe()],
  ['deleting the phrase', ({ voice }) => voice.remove('a')],
  ['leaving the app', ({ setActive }) => setActive(false)],
  ['losing the board', ({ transport }) => transport.dropLink()],
])('%s closes the microphone', async (_, interrupt) => {
  const rig = await startVoice({ installedLocales: [] }, true);
  expect(rig.speech.isListening).toBe(true);
  await interrupt(rig);
  expect(rig.speech.isListening).toBe(false);
  rig.speech.say('go');
  await settle();
  expect(rig.transport.written).toEqual([]);
  expect(rig.voice.getState()).toMatchObject({ phase: 'idle', match: undefined });
});

test('the permission prompt, which makes the app inactive, does not cancel the start', async () => {
  let answer;
  const requestMicrophonePermissionsAsync = () => new Promise((resolve) => (answer = resolve));
  const { speech, transport, setActive } = await startVoice({
    permission: 'granted',
    requestMicrophonePermissionsAsync,
  });
  setActive(false);
  answer({ granted: true });
  await settle();
  setActive(true);
  speech.say('go');
  await settle();
  expect(transport.written).toEqual(['F']);
});

test('the microphone does not stay open in silence', async () => {
  const { voice, speech } = await startVoice();
  await vi.advanceTimersByTimeAsync(MAX_LISTEN_MS);
  expect(speech.isListening).toBe(false);
  expect(voice.getState().problem).toBe('noSpeech');
});

test('a partial result is never obeyed, even if no final one follows', async () => {
  const { voice, speech, transport } = await startVoice();
  speech.hear('go');
  speech.say();
  await settle();
  expect(transport.written).toEqual([]);
  expect(voice.getState().problem).toBe('noSpeech');
});

test.each([
  ["don't go", []],
  ["don't go, stop!", ['S']],
])('a negation holds back all but a stop: "%s" sends %j', async (heard, sent) => {
  const { voice, speech, transport } = await startVoice();
  voice.put({ id: 'b', phrase: 'stop', command: 'S' });
  await settle();
  void voice.session.start(ENGLISH);
  await settle();
  speech.say(heard);
  await settle();
  expect(voice.getState().transcript).toBe(heard);
  expect(transport.written).toEqual(sent);
});
