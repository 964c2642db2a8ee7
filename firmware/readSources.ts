import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

/** The text of every source file, under a name such as `links/wifi`. */
export function readSources(): Record<string, string> {
  const paths = readdirSync('firmware', { recursive: true, encoding: 'utf8' });
  return Object.fromEntries(
    paths
      .filter((path) => path.endsWith('.h'))
      .sort()
      .map((path) => [
        path.slice(0, -'.h'.length).replaceAll(sep, '/'),
        readFileSync(join('firmware', path), 'utf8').replaceAll('\r\n', '\n'),
      ]),
  );
}
