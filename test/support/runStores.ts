import { openArm } from '@/store/arm';
import { openBindings } from '@/store/bindings';
import { createNotices } from '@/store/notices';
import { createRuns } from '@/store/runs';
import { openSequences } from '@/store/sequences';
import { Vault } from '@/store/vault';
import { connectedLink } from './memoryLink';
import { memoryServices } from './memoryServices';

/** The stores that use the runner, on a board in memory. `topics` is the data that each opens with. */
export async function openRunStores(topics = {}) {
  const stored = Object.entries(topics).map(([name, data]) => [
    `pinhelm.${name}`,
    JSON.stringify({ version: 1, data }),
  ]);
  const vault = new Vault(memoryServices(Object.fromEntries(stored)).services.storage, () => undefined);
  const { link, transport } = await connectedLink();
  const notices = createNotices();
  const context = { vault, link, notices, runs: createRuns(link, notices) };
  const bindings = await openBindings(context);
  return {
    ...context,
    transport,
    arm: await openArm(context, bindings),
    sequences: await openSequences(context, bindings),
  };
}
