import type { TextKey } from '@/i18n/keys';

export type TextParams = Record<string, string | number>;

/** Something to tell the user, as a code. Screens put it into the user's language. */
export interface Message {
  key: TextKey;
  params?: TextParams;
}

/** Schemas and forms can carry only a string, so a message travels through them packed. */
export function packMessage(key: TextKey, params?: TextParams): string {
  return JSON.stringify({ key, params } satisfies Message);
}

export function unpackMessage(packed: string): Message {
  return packed.startsWith('{') ? (JSON.parse(packed) as Message) : { key: 'validation.invalid' };
}
