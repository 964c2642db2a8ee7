import { describe, expect, it } from 'vitest';
import { createLocale } from './locale';

const catalogue = {
  pair: '{{name}}: {{count}}',
  steps: Object.fromEntries(['zero', 'one', 'two', 'few', 'many', 'other'].map((form) => [form, form])),
};
const localeFor = (setting, ...tags) =>
  createLocale(
    setting,
    tags.map((languageTag) => ({ languageTag })),
    () => catalogue,
  );

describe('the language', () => {
  it.each([
    ['system', ['de-AT'], 'de', 'de-AT'],
    ['system', ['nl-BE', 'fr-BE'], 'fr', 'fr-BE'],
    ['system', ['nl-NL', 'sv-SE'], 'en', 'en-US'],
    ['system', ['en-DE', 'de-DE'], 'en', 'en-US'],
    ['system', ['zh-Hans-CN'], 'zh', 'zh-CN'],
    ['system', ['pt-PT-u-mu-celsius'], 'pt', 'pt-PT'],
    ['ja', ['de-AT'], 'ja', 'ja-JP'],
    ['constructor', ['it'], 'it', 'it-IT'],
  ])(
    'with the setting %s and the phone in %j is %s, spoken as %s',
    (setting, tags, language, speechLocale) => {
      expect(localeFor(setting, ...tags)).toMatchObject({ language, speechLocale });
    },
  );

  it.each([
    ['en', 'other one other other other other'],
    ['fr', 'one one other other other other'],
    ['ru', 'many one few many one many'],
    ['ar', 'zero one two few many other'],
    ['ja', 'other other other other other other'],
  ])('%s has its own plurals', (language, forms) => {
    const { t } = localeFor(language, 'en-US');
    expect([0, 1, 2, 5, 21, 100].map((count) => t('steps', { count })).join(' ')).toBe(forms);
  });

  it('leaves what a user typed as it is', () => {
    expect(localeFor('en', 'en-US').t('pair', { name: '{{count}} $& %{x}', count: 2 })).toBe(
      '{{count}} $& %{x}: 2',
    );
  });

  it('keeps a command in its own direction inside Arabic', () => {
    expect(localeFor('ar', 'en-US').t('pair', { name: 'V:-5', count: 2 })).toContain('\u2068V:-5\u2069');
  });
});

describe('numbers and times', () => {
  it('follow the phone, whatever the language', () => {
    const { formatNumber, formatTime, t } = localeFor('en', 'de-DE');
    expect(formatNumber(1023.44, 1)).toBe('1023,4');
    expect(t('pair', { name: 'x', count: 1.5 })).toBe('x: 1,5');
    expect(formatTime(new Date(2027, 0, 1, 15, 4, 5).getTime())).toBe('15:04:05');
    expect(localeFor('en', 'ar-EG').formatNumber(23.4)).toBe('٢٣٫٤');
  });

  it('follow a decimal separator that is set apart from the language', () => {
    const phone = [{ languageTag: 'en-US', decimalSeparator: ',' }];
    expect(createLocale('system', phone, () => catalogue).formatNumber(2.5)).toBe('2,5');
  });

  it('never show minus zero', () => {
    expect(localeFor('en', 'en-US').formatNumber(-0.04, 1)).toBe('0.0');
  });
});
