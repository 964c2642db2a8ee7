// Run after the production builds: fails if one holds a file of dev/ or test/, or has grown too large.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const HERMES_LIMIT_BYTES = 6_000_000;
const FOLDERS = {
  ios: 'build/bundles/_expo/static/js/ios',
  android: 'build/bundles/_expo/static/js/android',
  web: 'dist/_expo/static/js/web',
};

for (const [platform, folder] of Object.entries(FOLDERS)) {
  const files = readdirSync(folder).map((name) => path.join(folder, name));
  // A bundle names no paths, but its source map does.
  const sources = files
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources);
  const own = sources.filter((source) => !source.includes('node_modules'));
  assert.ok(
    own.some((source) => source.endsWith('src/entry.ts')),
    `The ${platform} bundle lacks the production entry.`,
  );
  assert.deepEqual(
    own.filter((source) => /(^|\/)(dev|test)\/|\.test\.ts$/.test(source)),
    [],
    `The ${platform} bundle holds development files.`,
  );

  const bytes = files
    .filter((file) => !file.endsWith('.map'))
    .reduce((sum, file) => sum + statSync(file).size, 0);
  console.log(
    `${platform}: ${(bytes / 1e6).toFixed(2)} MB, ${own.length} files of our own, none from dev/ or test/`,
  );
  assert.ok(platform === 'web' || bytes < HERMES_LIMIT_BYTES, `The ${platform} bundle is over 6 MB.`);
}
