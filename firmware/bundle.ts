// Metro cannot import plain text, so the app carries these sources as JSON:
//   npx tsx firmware/bundle.ts
import { writeFileSync } from 'node:fs';
import { readSources } from './readSources';

writeFileSync('src/content/firmware.generated.json', `${JSON.stringify(readSources(), null, 2)}\n`);
