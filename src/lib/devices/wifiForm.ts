import * as v from 'valibot';
import { integerSchema, MAX_NAME_LENGTH, textSchema } from '../text/fields';
import { packMessage } from '../text/message';
import { optionalCommandSchema } from '../wire/command';
import { newDeviceBasics, POLL_INTERVAL_RANGE_MS, type WifiDevice } from './device';
import { parseAddress, PORT_RANGE } from './host';
import { tokenSchema } from './token';

const MAX_TOKEN_LENGTH = 1024;
const MAX_PATH_LENGTH = 200;
const DEFAULT_POLL_INTERVAL_MS = 1000;

export const pollFields = {
  pollCommand: optionalCommandSchema,
  pollIntervalMs: integerSchema(POLL_INTERVAL_RANGE_MS),
};

const fieldsSchema = v.object({
  name: textSchema(MAX_NAME_LENGTH),
  host: v.pipe(
    v.string(),
    v.rawCheck(({ dataset, addIssue }) => {
      const address = parseAddress(String(dataset.value));
      if ('problem' in address) addIssue({ message: packMessage(address.problem) });
    }),
  ),
  port: integerSchema(PORT_RANGE),
  protocol: v.picklist(['ws', 'http']),
  path: v.pipe(
    textSchema(MAX_PATH_LENGTH),
    v.regex(/^[\w\-./~%!$&'()*+,;=:@]*$/, packMessage('devices.form.pathInvalid')),
    v.transform((path) => (path.startsWith('/') ? path : `/${path}`)),
  ),
  tls: v.boolean(),
  token: tokenSchema(MAX_TOKEN_LENGTH),
  ...pollFields,
});

type WifiFormInput = v.InferInput<typeof fieldsSchema>;
export type WifiFormOutput = v.InferOutput<typeof fieldsSchema>;

/** Moves whatever was pasted into Host, such as a port or a path, to the field where it belongs. */
export function spreadAddress(input: WifiFormInput): WifiFormInput {
  const address = parseAddress(input.host);
  if ('problem' in address) return input;
  const impliedByScheme = address.protocol ? { tls: false, path: '/' } : {};
  return { ...input, ...impliedByScheme, ...address };
}

/** The other protocol's fields are out of sight, where an error in them could not be mended. */
function withoutHiddenFields(input: WifiFormInput): WifiFormInput {
  if (input.protocol === 'http') return { ...input, path: '/' };
  return { ...input, pollCommand: '', pollIntervalMs: DEFAULT_POLL_INTERVAL_MS };
}

export const wifiFormSchema = v.pipe(
  v.custom<WifiFormInput>(() => true),
  v.transform((input) => withoutHiddenFields(spreadAddress(input))),
  fieldsSchema,
);

export function wifiFormValues(device?: WifiDevice, token = ''): WifiFormInput {
  const { name = '', host = '', port = 80, protocol = 'ws', path = '/', tls = false, poll } = device ?? {};
  const { command: pollCommand = '', intervalMs: pollIntervalMs = DEFAULT_POLL_INTERVAL_MS } = poll ?? {};
  return { name, host, port, protocol, path, tls, token, pollCommand, pollIntervalMs };
}

/** `trustedHost` is the one for which the user agreed to an unencrypted token; another must ask anew. */
export function wifiDeviceFrom(
  form: WifiFormOutput,
  trustedHost?: string,
  existing?: WifiDevice,
): WifiDevice {
  const { name, token, pollCommand, pollIntervalMs, ...address } = form;
  const basics = newDeviceBasics(name || address.host);
  return {
    ...basics,
    ...existing,
    ...address,
    name: basics.name,
    transport: 'wifi',
    hasToken: token !== '',
    plainTokenAllowed: trustedHost === address.host,
    poll: pollCommand ? { command: pollCommand, intervalMs: pollIntervalMs } : undefined,
  };
}
