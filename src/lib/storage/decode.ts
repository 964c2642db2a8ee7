import * as v from 'valibot';
import type { StorageProblem, Topic } from './topic';

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() }),
);

interface Decoded<Data> {
  data: Data;
  problem?: StorageProblem;
}

/** Reads a stored value, keeping every record that is sound. */
export function decode<Data extends object>(topic: Topic<Data>, stored: string): Decoded<Data> {
  const lost = { data: topic.defaults, problem: 'damaged' } as const;
  const envelope = v.safeParse(envelopeSchema, stored);
  if (!envelope.success) return lost;
  if (envelope.output.version > topic.version) return { data: topic.defaults, problem: 'newerVersion' };
  try {
    let { data } = envelope.output;
    for (let version = envelope.output.version; version < topic.version; version += 1) {
      data = topic.migrations?.[version]?.(data);
    }
    return isObject(data) && !Array.isArray(data) ? salvage(topic, data) : lost;
  } catch {
    return lost;
  }
}

function salvage<Data extends object>(topic: Topic<Data>, fields: object): Decoded<Data> {
  for (let problem: StorageProblem | undefined; ; problem = 'damaged') {
    const result = v.safeParse(topic.schema, { ...topic.defaults, ...fields }, { abortEarly: true });
    if (result.success) return { data: result.output, problem };
    if (!dropCulprit(fields, result.issues[0])) return { data: topic.defaults, problem: 'damaged' };
  }
}

/**
 * Removes the smallest whole thing around a fault: what is past a list's limit, a list's record, a map's
 * entry, or else a field. It follows the path through `fields` itself, because the inputs that an issue
 * names may be a schema's copies.
 */
function dropCulprit(fields: object, { type, path }: v.GenericIssue): boolean {
  const trail: { holder: object; key: string }[] = [];
  let value: unknown = fields;
  for (const key of path?.map((step) => String(step.key)) ?? []) {
    if (!isObject(value) || !Object.hasOwn(value, key)) break;
    trail.push({ holder: value, key });
    value = Reflect.get(value, key);
  }
  if (type === 'max_length' && Array.isArray(value)) return value.splice(-1).length > 0;

  const culprit = trail.filter(({ holder }) => Array.isArray(holder)).pop() ?? trail[1] ?? trail[0];
  if (!culprit) return false;
  const { holder, key } = culprit;
  if (Array.isArray(holder)) holder.splice(Number(key), 1);
  else Reflect.deleteProperty(holder, key);
  return true;
}

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}
