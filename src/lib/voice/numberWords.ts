import type { LanguageCode } from '@/i18n/languages';

// Recognisers write small numbers now as digits and now as words.

export const ZERO_TO_TEN: Partial<Record<LanguageCode, string>> = {
  en: 'zero one two three four five six seven eight nine ten',
  de: 'null eins zwei drei vier fünf sechs sieben acht neun zehn',
  es: 'cero uno dos tres cuatro cinco seis siete ocho nueve diez',
  fr: 'zéro un deux trois quatre cinq six sept huit neuf dix',
  it: 'zero uno due tre quattro cinque sei sette otto nove dieci',
  pt: 'zero um dois três quatro cinco seis sete oito nove dez',
  tr: 'sıfır bir iki üç dört beş altı yedi sekiz dokuz on',
  ru: 'ноль один два три четыре пять шесть семь восемь девять десять',
  ar: 'صفر واحد اثنان ثلاثة أربعة خمسة ستة سبعة ثمانية تسعة عشرة',
  ko: '영 일 이 삼 사 오 육 칠 팔 구 십',
};

const HAN_DIGITS = '零一二三四五六七八九';
const HAN_POWERS = '十百千';
/** 一下 and 一点 mean "a little", and are no numbers. */
const HAN_NUMBER = /(?!一[下点])[〇零一二三四五六七八九十百千]+/g;

function readHanNumber(numeral: string): string {
  let total = 0;
  let digits = 0;
  for (const character of numeral.replace(/〇/g, '零')) {
    const power = HAN_POWERS.indexOf(character) + 1;
    if (power > 0) total += (digits || 1) * 10 ** power;
    digits = power > 0 ? 0 : digits * 10 + HAN_DIGITS.indexOf(character);
  }
  return ` ${total + digits} `;
}

/** Chinese and Japanese numerals as digits. */
export function replaceHanNumbers(text: string): string {
  return text.replace(HAN_NUMBER, readHanNumber);
}
