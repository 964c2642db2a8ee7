import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { cases } from '../../../test/cases/voice.json';
import { unpackMessage } from '../text/message';
import { createMatcher } from './match';
import { distinctPhraseSchema } from './phrase';

const table = (phrases) =>
  phrases.map((phrase, index) => ({ id: `p${index}`, phrase, command: `C${index}` }));
const winner = (phrases, heard, language = 'en') =>
  createMatcher(table(phrases), language)(heard).phrase?.phrase ?? null;

test.each(cases)('of %j, "%s" fires %s', (phrases, heard, expected) => {
  expect(winner(phrases, heard)).toBe(expected);
});

test.each([
  ['en', 'speed 1', 'Speed one'],
  ['en', 'relay two', 'switch relay-2 please'],
  ['en', 'LED1 on', 'led 1 on'],
  ['en', 'wifi off', 'turn Wi-Fi off'],
  ['en', 'back light', 'Backlight'],
  ['en', 'dont move', 'don’t move'],
  ['en', 'constructor', 'call the constructor'],
  ['de', 'Tür schließen', 'TÜR SCHLIESSEN'],
  ['de', 'Tu\u0308r auf', 'Tür auf'],
  ['de', 'Stufe 5', 'auf Stufe fünf'],
  ['de', 'Tempo 1.5', 'Tempo 1,5'],
  ['es', 'enciende la lampara', '¡Enciende la lámpara!'],
  ['fr', 'éclairage', 'allume l’éclairage !'],
  ['fr', 'manoeuvre', 'Manœuvre'],
  ['it', 'irrigazione', "avvio dell'irrigazione"],
  ['pt', 'rele 3', 'ligar relé três'],
  ['tr', 'ışığı aç', 'IŞIĞI AÇ'],
  ['tr', 'ledi yak', "LED'i yak"],
  ['ru', 'вперед', 'Полный вперёд!'],
  ['ar', 'اطفئ الاضاءه', 'من فضلك، أَطْفِئ الإضاءة؟'],
  ['ar', 'سرعة 3', 'سرعة ٣'],
  ['ja', 'らいと オン', 'ﾗｲﾄ・オンにして'],
  ['ja', 'LED 点灯', 'ＬＥＤ点灯して。'],
  ['ko', '불 켜', '거실 불켜줘'],
  ['zh', '速度25', '设置速度二十五'],
  ['zh', '速度一百零五', '速度 105'],
])('%s: "%s" is heard in "%s"', (language, phrase, heard) => {
  expect(winner([phrase], heard, language)).toBe(phrase);
});

test.each([
  ['en', 'clockwise', 'turn anti-clockwise'],
  ['en', 'can', "I can't"],
  ['en', 'speed 1', 'speed 1.5'],
  ['en', 'speed 5', 'speed -5'],
  ['en', 'speed 10', 'speed 1 0'],
  ['en', 'lamp 10', 'lamp on'],
  ['de', 'schalten', 'ausschalten'],
  ['es', 'activar', 'desactivar'],
  ['fr', 'verrouiller', 'déverrouiller'],
  ['it', 'blocca', 'sblocca la porta'],
  ['pt', 'ligar', 'desligar a luz'],
  ['tr', 'aç', 'kapıyı açma'],
  ['tr', 'on', 'ön'],
  ['ru', 'лево', 'налево'],
  ['ru', 'мои', 'мой'],
  ['ar', 'قف', 'موقف'],
  ['ja', 'はす', 'バス'],
  ['ja', 'LED', 'OLEDを消して'],
  ['ko', '불 켜', '불 켜지 마'],
  ['zh', '速度十', '速度十一'],
  ['zh', '开灯1', '开灯一下'],
])('%s: "%s" is not heard in "%s"', (language, phrase, heard) => {
  expect(winner([phrase], heard, language)).toBeNull();
});

describe('a negation', () => {
  test.each([
    ['en', 'lock the door', 'Don’t lock the door'],
    ['en', 'lock the door', 'please do not lock the door'],
    ['de', 'Tür öffnen', 'nicht die Tür öffnen'],
    ['es', 'abrir la puerta', 'no abrir la puerta'],
    ['fr', 'ouvrir la porte', 'ne pas ouvrir la porte'],
    ['it', 'aprire la porta', 'non aprire la porta'],
    ['pt', 'ligar a luz', 'não ligar a luz'],
    ['tr', 'ileri', 'ileri değil'],
    ['ru', 'включать свет', 'не включать свет'],
    ['ar', 'تقدم', 'لا تقدم'],
    ['ja', 'ドアを開け', 'ドアを開けないで'],
    ['ja', 'ドアを開ける', 'ドアを開けるな'],
    ['ko', '전진', '전진 하지 마'],
    ['zh', '开灯', '不要开灯'],
    ['zh', '开灯', '别开灯'],
  ])('%s: keeps "%s" from firing in "%s"', (language, phrase, heard) => {
    expect(createMatcher(table([phrase]), language)(heard)).toEqual({ kind: 'noMatch' });
    expect(winner([phrase, heard], heard, language)).toBe(heard);
  });

  test.each([
    ['en', "don't move", "please don't move"],
    ['en', 'lamp on', 'another notch, lamp on'],
    ['pt', 'ligar a luz', 'ligar a luz no quarto'],
    ['it', 'avanti', 'avanti ma i fari spenti'],
  ])('%s: is not seen around "%s" in "%s"', (language, phrase, heard) => {
    expect(winner([phrase], heard, language)).toBe(phrase);
  });
});

describe('several phrases in one utterance', () => {
  const conflictOf = (phrases, heard) =>
    createMatcher(table(phrases), 'en')(heard).phrases?.map(({ phrase }) => phrase);

  test('separate ones are named in the order heard, whatever their lengths', () => {
    expect(conflictOf(['forward', 'stop'], 'stop going forward')).toEqual(['stop', 'forward']);
    expect(conflictOf(['light', 'light off'], 'light off, no, light')).toEqual(['light off', 'light']);
  });

  test('an exact match beats the phrases inside it', () => {
    expect(winner(['stop', 'forward', 'stop going forward'], 'Stop going forward')).toBe(
      'stop going forward',
    );
  });

  test('of two that overlap the longer wins, and a tie sends nothing', () => {
    expect(winner(['the fan', 'fan faster'], 'run the fan faster')).toBe('fan faster');
    expect(conflictOf(['the fan', 'fan off'], 'turn the fan off')).toEqual(['the fan', 'fan off']);
  });

  test('two with one command, or one said twice, are no conflict', () => {
    const match = createMatcher(
      table(['stop', 'halt']).map((phrase) => ({ ...phrase, command: 'S' })),
      'en',
    );
    expect(match('stop stop halt').phrase.command).toBe('S');
  });
});

test.each([
  ['Lamp, ONE!', { key: 'voice.form.taken', params: { phrase: 'lamp 1' } }],
  [' ?! ', { key: 'voice.form.noWords' }],
  ['a'.repeat(81), { key: 'validation.tooLong', params: { max: 80 } }],
])('the phrase "%s" is refused', (phrase, message) => {
  const { issues } = v.safeParse(distinctPhraseSchema(table(['lamp 1']), 'en'), {
    id: 'a',
    phrase,
    command: '1',
  });
  expect(unpackMessage(issues[0].message)).toEqual(message);
});
