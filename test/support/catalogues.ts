import { readdirSync, readFileSync } from 'node:fs';

export const LOCALES_FOLDER = 'src/i18n/locales';

/** One language's files, as the app loads them. */
function readCatalogue(language) {
  const folder = `${LOCALES_FOLDER}/${language}`;
  const entries = readdirSync(folder).map((file) => [
    file.replace('.json', ''),
    JSON.parse(readFileSync(`${folder}/${file}`, 'utf8')),
  ]);
  return Object.fromEntries(entries);
}

function flatten(tree, prefix) {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' || 'other' in value
      ? [[prefix + name, value]]
      : flatten(value, `${prefix}${name}.`),
  );
}

/** Each key with its text, or with its plural forms. */
export function readTexts(language) {
  return Object.fromEntries(flatten(readCatalogue(language), ''));
}

export const formsOf = (text) => (typeof text === 'string' ? [text] : Object.values(text));
