import { unparse } from 'papaparse';
import type { Sample } from './series';

/** Times are ISO 8601 in UTC. Text that a spreadsheet would run as a formula is escaped. */
export function samplesAsCsv(samples: readonly Sample[], key: string, unit: string): string {
  const rows = samples.map(({ at, value }) => ({ time: new Date(at).toISOString(), key, value, unit }));
  return unparse(rows, { escapeFormulae: true });
}
