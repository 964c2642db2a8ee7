/** Language and region alone. Phones say `zh-Hans-CN`, iOS's recogniser `zh-CN`, Android's `cmn-Hans-CN`. */
export function plainLocale(tag: string): string {
  const [language = '', ...rest] = tag.replace(/^cmn/, 'zh').split(/[-_]/);
  return [language, ...rest.filter((part) => /^([A-Z]{2}|\d{3})$/.test(part))].join('-');
}

const languageOf = (tag: string) => plainLocale(tag).split('-')[0];

/** The offered locale that is `wanted`, or else its language as another region speaks it. */
export function closestLocale(wanted: string, offered: readonly string[]): string | undefined {
  const language = languageOf(wanted);
  // Chinese of another region is written in other characters, which no phrase would match.
  const sibling = language === 'zh' ? undefined : offered.find((tag) => languageOf(tag) === language);
  return offered.find((tag) => plainLocale(tag) === wanted) ?? sibling;
}
