import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';

/** Ids also serve in secure store keys, which allow only these characters. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]+$/));

export const newId = (): string => nanoid(12);
