import { utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { tokenSchema } from '../devices/token';
import { packMessage } from '../text/message';

const MAX_NETWORK_BYTES = 32;
const PASSWORD_BYTES = { min: 8, max: 64 };
const MAX_TOKEN_LENGTH = 128;

export const RANDOM_TOKEN_BYTES = 16;

function isPasswordLength(password: string): boolean {
  const { length } = utf8ToBytes(password);
  return length === 0 || (length >= PASSWORD_BYTES.min && length <= PASSWORD_BYTES.max);
}

/** Any may be empty, to be filled in on the computer. A network's name and password may end in a space. */
export const wifiDetailsSchema = v.object({
  network: v.pipe(v.string(), v.maxBytes(MAX_NETWORK_BYTES, packMessage('learn.code.networkTooLong'))),
  password: v.pipe(v.string(), v.check(isPasswordLength, packMessage('learn.code.passwordLength'))),
  token: tokenSchema(MAX_TOKEN_LENGTH),
});

export type WifiDetails = v.InferOutput<typeof wifiDetailsSchema>;

export const NO_WIFI_DETAILS: WifiDetails = { network: '', password: '', token: '' };

export function maskSecrets({ network, password, token }: WifiDetails): WifiDetails {
  const mask = (secret: string) => secret && '********';
  return { network, password: mask(password), token: mask(token) };
}
