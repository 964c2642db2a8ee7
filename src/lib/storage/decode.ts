import * as v from 'valibot';
import type { StorageProblem, Topic } from './topic';

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() }),
);

export interface Decoded<Data> {
  data: Data;
  problem?: StorageProblem;
}

/** Reads a stored value, keeping every record that is sound. */
export function decode<Data extends object>(topic: Topic<Data>, stored: string): Decoded<Data> {
  const envelope = v.safeParse(envelopeSchema, stored);
  if (!envelope.success) return { data: topic.defaults, problem: 'damaged' };
  if (envelope.output.version > topic.version) return { data: topic.defaults, problem: 'newerVersion' };
  try {
    let { data } = envelope.output;
    for (let version = envelope.output.version; version < topic.version; version += 1) {
      data = topic.migrations?.[version]?.(data);
    }
    return salvage(topic, v.parse(v.looseObject({}), data));
  } catch {
    return { data: topic.defaults, problem: 'damaged' };
  }
}

function salvage<Data extends object>(topic: Topic<Data>, fields: Record<string, unknown>): Decoded<Data> {
  for (let problem: StorageProblem | undefined; ; problem = 'damaged') {
    const result = v.safeParse(topic.schema, { ...topic.defaults, ...fields }, { abortEarly: true });
    if (result.success) return { data: result.output, problem };
    if (!dropCulprit(fields, result.issues[0].path ?? []))
      return { data: topic.defaults, problem: 'damaged' };
  }
}

/** Removes the smallest whole thing around a fault: a list's record, a map's entry, or else a field. */
function dropCulprit(fields: Record<string, unknown>, path: v.IssuePathItem[]): boolean {
  const inList = path.filter((step) => step.type === 'array').pop();
  if (inList) return (inList.input as unknown[]).splice(inList.key, 1).length > 0;
  const [field, entry] = path;
  return removeKey(entry?.input, entry?.key) || removeKey(fields, field?.key);
}

function removeKey(holder: unknown, key: unknown): boolean {
  if (typeof holder !== 'object' || holder === null || typeof key !== 'string') return false;
  return Object.hasOwn(holder, key) && Reflect.deleteProperty(holder, key);
}
