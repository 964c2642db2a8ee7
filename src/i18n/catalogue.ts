import type { LanguageCode } from './languages';

// permissions.json is for the system's prompts, and goes into the native project instead.
const files = require.context('./locales', true, /^(?!.*permissions).*\.json$/);

/** All texts of one language, by file name. The other languages are never evaluated. */
export function loadCatalogue(language: LanguageCode): object {
  const folder = `./${language}/`;
  const paths = files.keys().filter((path) => path.startsWith(folder));
  return Object.fromEntries(paths.map((path) => [path.slice(folder.length, -'.json'.length), files(path)]));
}
