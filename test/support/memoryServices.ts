import { createNanoEvents } from 'nanoevents';
import { createSpeech } from '@/platform/speech';
import { FakeBleManager } from '../../dev/ble/fakeBleManager';
import { createEsp32 } from '../../dev/ble/fakePeripheral';
import { FakeSpeechModule } from '../../dev/speech/fakeSpeechModule';

/** The keys and values under which each topic's data would be stored. */
export function asStored(topics) {
  return Object.fromEntries(
    Object.entries(topics).map(([name, data]) => [`pinhelm.${name}`, JSON.stringify({ version: 1, data })]),
  );
}

/** A phone in memory with one BLE board nearby, for `openApp` in unit tests. */
export function memoryServices(stored = {}) {
  const values = new Map(Object.entries(stored));
  const secretValues = new Map();
  const board = createEsp32();
  const manager = new FakeBleManager([board]);
  const speech = new FakeSpeechModule();
  const events = createNanoEvents();
  const services = {
    storage: {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => void values.set(key, value),
      getAllKeys: async () => [...values.keys()],
      multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    },
    secrets: {
      get: async (key) => secretValues.get(key) ?? null,
      set: async (key, value) => void secretValues.set(key, value),
      remove: async (key) => void secretValues.delete(key),
    },
    radio: { open: async () => manager },
    speech: createSpeech(speech, { os: 'android', locales: () => [] }),
    haptics: { play() {} },
    lifecycle: { onActiveChange: (listener) => events.on('active', listener) },
    systemSettings: { promptsForLocalNetwork: false },
  };
  return {
    services,
    values,
    secretValues,
    board,
    speech,
    setActive: (isActive) => events.emit('active', isActive),
  };
}
