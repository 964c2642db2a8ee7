const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

/** Full-width and Arabic-Indic digits as ASCII ones, without the marks that right-to-left keyboards add. */
export function toAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(DIRECTION_MARKS, '')
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/**
 * A number as people type it in any region. "1,500" and "1.500" each mean 1500 in some regions and 1.5 in
 * others, so they are `ambiguous`.
 */
export function parseNumber(typed: string): number | 'invalid' | 'ambiguous' {
  const text = toAsciiDigits(typed)
    .trim()
    .replace(/^[−–]/, '-')
    .replace(/(\d)[\s'’٬](?=\d{3}(?!\d))/g, '$1')
    .replace(/[,٫]/g, '.');
  if (/^[+-]?[1-9]\d{0,2}(\.\d{3})+$/.test(text)) return 'ambiguous';
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : 'invalid';
}
