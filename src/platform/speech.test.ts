import { expect, test, vi } from 'vitest';
import { FakeSpeechModule } from '../../dev/speech/fakeSpeechModule';
import { createSpeech } from './speech';

function speechOn(os, languageTag, regionCode, traits = {}) {
  const module = Object.assign(new FakeSpeechModule(), traits);
  const locales = () => [{ languageTag, regionCode, languageCode: languageTag.split('-')[0] }];
  return { module, speech: createSpeech(module, { os, locales }) };
}

const unsupported = { supportsOnDeviceRecognition: () => false };
const android12 = { supportsOnDeviceRecognition: () => true, installedLocales: [] };
const failing = { getSupportedLocales: () => Promise.reject(new Error('error_14')) };

test.each([
  ['an iPhone in its own language', 'ios', 'de-DE', 'DE', {}, 'de-DE', 'de-DE'],
  ['a Chinese iPhone', 'ios', 'zh-Hans-CN', 'CN', {}, 'zh-CN', 'zh-CN'],
  ['an iPhone in another language', 'ios', 'en-US', 'US', {}, 'tr-TR', undefined],
  ['an iPhone set to another region', 'ios', 'en-US', 'IN', {}, 'en-US', undefined],
  ['an iPhone without support', 'ios', 'en-US', 'US', unsupported, 'en-US', undefined],
  ['Android with the language', 'android', 'en-US', 'US', {}, 'tr-TR', 'tr-TR'],
  ['Android with another English', 'android', 'en-GB', 'GB', {}, 'en-GB', 'en-US'],
  [
    'Android with Mandarin',
    'android',
    'zh-CN',
    'CN',
    { installedLocales: ['cmn-Hans-CN'] },
    'zh-CN',
    'cmn-Hans-CN',
  ],
  ['Android with other Chinese', 'android', 'zh-TW', 'TW', {}, 'zh-TW', undefined],
  [
    'Android without the language',
    'android',
    'de-DE',
    'DE',
    { installedLocales: ['en-US'] },
    'de-DE',
    undefined,
  ],
  ['Android 12', 'android', 'en-US', 'US', android12, 'en-US', undefined],
  ['Android that cannot list', 'android', 'en-US', 'US', failing, 'en-US', undefined],
])('what stays on the device on %s', async (_, os, tag, region, traits, wanted, onDevice) => {
  expect(await speechOn(os, tag, region, traits).speech.recognisersFor(wanted)).toEqual([
    ...(onDevice ? [{ locale: onDevice, isOnDevice: true }] : []),
    { locale: wanted, isOnDevice: false },
  ]);
});

test('recognition on the device never asks for the permission that lets iOS use its servers', async () => {
  const requestPermissionsAsync = vi.fn();
  const { speech } = speechOn('ios', 'en-US', 'US', { requestPermissionsAsync });
  expect(await speech.requestPermission({ locale: 'en-US', isOnDevice: true })).toBe(true);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the late end of a cancelled utterance does not end the next', async () => {
  const { module, speech } = speechOn('android', 'en-US', 'US', { permission: 'granted' });
  const ends = [];
  const listen = () =>
    speech.listen({ locale: 'en-US', isOnDevice: true }, [], {
      onStart() {},
      onEnd: (end) => ends.push(end),
    });
  const { start } = module;
  module.start = () => {};
  listen().cancel();
  module.start = start;
  listen();
  module.say(' stop');
  await vi.waitFor(() => expect(ends).toEqual([{ transcript: 'stop' }]));
});
