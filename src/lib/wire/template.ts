import * as v from 'valibot';
import type { Range } from '../numbers';
import { rangeSchema } from '../text/fields';
import { packMessage } from '../text/message';
import { commandSchema, MAX_COMMAND_LENGTH } from './command';

const PLACEHOLDER = /\{(\w+)\}/g;

/** Puts numbers into a command such as `V:{v}`, as ASCII integers. Other braces stay, so JSON works. */
export function fillTemplate(template: string, values: Readonly<Record<string, number>>): string {
  return template.replace(PLACEHOLDER, (placeholder, name: string) => {
    const value = values[name.toLowerCase()];
    return typeof value === 'number' ? String(Math.round(value)) : placeholder;
  });
}

export function placeholdersIn(template: string): string[] {
  return Array.from(template.matchAll(PLACEHOLDER), ([, name = '']) => name.toLowerCase());
}

/** The numbers that `line` holds in the template's places, or nothing if it has another form. */
export function readTemplate(template: string, line: string): Record<string, number> | undefined {
  // Splitting puts fixed text at the even places, and the placeholders' names between.
  const pattern = template
    .split(PLACEHOLDER)
    .map((piece, index) => (index % 2 === 0 ? piece.replace(/\W/g, '\\$&') : ' *(-?\\d+) *'));
  const numbers = new RegExp(`^${pattern.join('')}$`).exec(line)?.slice(1);
  return (
    numbers &&
    Object.fromEntries(placeholdersIn(template).map((name, index) => [name, Number(numbers[index])]))
  );
}

/** A command that uses at least one of these placeholders, and no other. */
export function templateSchema(names: readonly string[]) {
  const allowed = names.map((name) => `{${name}}`).join(' ');
  const strangerIn = (template: string) => placeholdersIn(template).find((name) => !names.includes(name));
  return v.pipe(
    commandSchema,
    v.check(
      (template) => strangerIn(template) === undefined,
      ({ input }) =>
        packMessage('validation.unknownPlaceholder', { placeholder: `{${strangerIn(input)}}`, allowed }),
    ),
    v.check(
      (template) => placeholdersIn(template).length > 0,
      packMessage('validation.missingPlaceholder', { allowed }),
    ),
  );
}

/** The numbers that a template may be filled with. */
export const wireRangeSchema = rangeSchema({ min: -99_999, max: 99_999 });

export function fitsWhenFilled(template: string, { min, max }: Range): boolean {
  return [min, max].every((end) => {
    const values = Object.fromEntries(placeholdersIn(template).map((name) => [name, end]));
    return fillTemplate(template, values).length <= MAX_COMMAND_LENGTH;
  });
}
