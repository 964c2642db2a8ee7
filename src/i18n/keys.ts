import type { English } from './english';

/** A group with an `other` form is one text, chosen by its `count`. */
type Leaves<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends string | { other: string }
    ? Name
    : `${Name}.${Leaves<Tree[Name]>}`;
}[keyof Tree & string];

export type TextKey = Leaves<English>;
