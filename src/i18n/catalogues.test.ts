import { readdirSync, readFileSync } from 'node:fs';
import * as pluralCategories from 'make-plural/pluralCategories';
import { describe, expect, it } from 'vitest';
import { formsOf, LOCALES_FOLDER, readTexts } from '../../test/support/catalogues';
import { LANGUAGES } from './languages';

const english = readTexts('en');
const categoriesOf = new Map(Object.entries(pluralCategories));

/** Ours, such as `{{name}}`, and those of command templates, such as `{v}`. */
const placeholdersIn = (text) => [...new Set(text.match(/\{+\w+\}+/g))].sort();

it('has a folder for each language, and no other', () => {
  expect(readdirSync(LOCALES_FOLDER).sort()).toEqual(Object.keys(LANGUAGES).sort());
});

it('uses every English key', () => {
  const source = readdirSync('src', { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(`src/${file}`, 'utf8'))
    .join('\n');
  // A key is written out, or built from a template in which each variable stands for one part of it.
  const patterns = [...new Set(source.match(/(?<=['`])(\w+|\$\{[^}]+\})(\.(\w|\$\{[^}]+\})+)+(?=['`])/g))]
    .filter((usage) => /\w/.test(usage.replace(/\$\{[^}]+\}/g, '')))
    .map((usage) => new RegExp(`^${usage.replace(/\$\{[^}]+\}/g, '\\w+').replaceAll('.', '\\.')}$`));
  const config = readFileSync('app.config.ts', 'utf8');
  const unused = Object.keys(english).filter(
    (key) => !config.includes(key) && !patterns.some((pattern) => pattern.test(key)),
  );
  expect(unused).toEqual([]);
});

describe.each(Object.keys(LANGUAGES))('language %s', (language) => {
  const entries = () => Object.entries(readTexts(language)).filter(([key]) => key in english);

  it('has exactly the English keys', () => {
    expect(Object.keys(readTexts(language)).sort()).toEqual(Object.keys(english).sort());
  });

  it('has each of its plural forms wherever English has a plural', () => {
    const { cardinal } = categoriesOf.get(language);
    for (const [key, text] of entries()) {
      const forms = typeof text === 'string' ? [] : Object.keys(text).sort();
      expect(forms, key).toEqual(typeof english[key] === 'string' ? [] : [...cardinal].sort());
    }
  });

  it('keeps every placeholder', () => {
    for (const [key, text] of entries()) {
      const wanted = placeholdersIn(english[key].other ?? english[key]);
      expect(placeholdersIn(text.other ?? text), key).toEqual(wanted);
      // A form such as "once" may say its number in words.
      const withoutCount = (names) => names.filter((name) => name !== '{{count}}');
      for (const form of formsOf(text))
        expect(withoutCount(placeholdersIn(form)), key).toEqual(withoutCount(wanted));
    }
  });

  it('leaves no text empty and no sentence in English', () => {
    const isSentence = (form) => /([a-z]{2,} ){2}[a-z]{2,}/.test(form);
    const isCopied = (key, form) =>
      language !== 'en' && isSentence(form) && formsOf(english[key]).includes(form);
    expect(
      entries().filter(([key, text]) => formsOf(text).some((form) => !form.trim() || isCopied(key, form))),
    ).toEqual([]);
  });
});
