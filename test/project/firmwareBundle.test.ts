import { expect, test } from 'vitest';
import bundled from '@/content/firmware.generated.json';
import { readSources } from '../../firmware/readSources';

test('the app carries the sources in firmware/ as they now stand', () => {
  expect(bundled, 'Run: npx tsx firmware/bundle.ts').toEqual(readSources());
});
