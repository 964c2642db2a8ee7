import * as v from 'valibot';
import { textSchema } from '../text/fields';
import { packMessage } from '../text/message';

/** A token may travel in a header, which holds printable ASCII alone. */
export function tokenSchema(maxLength: number) {
  return v.pipe(textSchema(maxLength), v.regex(/^[\x20-\x7e]*$/, packMessage('devices.form.tokenInvalid')));
}
